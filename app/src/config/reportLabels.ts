import type { ReportReason, ReportStatus } from '@fairsies/contract';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  offensive: 'Offensive',
  prohibited_item: 'Prohibited item',
  no_show: 'No-show',
  asking_for_money: 'Asking for money',
  other: 'Other',
};

export const REPORT_STATUS_LABELS: Record<ReportStatus, string> = {
  open: 'Open',
  dismissed: 'Dismissed',
  actioned: 'Actioned',
};

import { exportWebApp } from '@fairsies/dev/server/webExport';

/** Exports the app once; the worker processes inherit the variable. */
export default async function setUpWebExport() {
  process.env.WEB_EXPORT_DIRECTORY ??= await exportWebApp();
}

import type { ModelStatus } from '@fairsies/server/modules/suggestions/modelSuggester';

export function describeModelStatus(status: ModelStatus): string {
  switch (status.state) {
    case 'downloading':
      return `Downloading the model: ${Math.floor(status.progress * 100)}%. The app works meanwhile.`;
    case 'loading':
      return 'Loading the model…';
    case 'ready':
      return 'The model is ready.';
    case 'unavailable':
      return `The model is unavailable (${status.reason}). Choose the fixed suggester in the panel, or fill in listings by hand.`;
  }
}

/** Returns a listener that prints each change of state, and each tenth of the download. */
export function createModelStatusLogger(): (status: ModelStatus) => void {
  let lastStep: string | number | undefined;
  return (status) => {
    const step = status.state === 'downloading' ? Math.floor(status.progress * 10) : status.state;
    if (step !== lastStep) console.log(describeModelStatus(status));
    lastStep = step;
  };
}

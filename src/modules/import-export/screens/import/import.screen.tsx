import type { ReactNode } from 'react';
import { ImportFailure } from './import-failure.component';
import { ImportOverview } from './import-overview.component';
import { ImportPreview } from './import-preview.component';
import { ImportProgressView } from './import-progress.component';
import { useImportViewModel } from './import.view-model';

export function ImportScreen(): ReactNode {
  const viewModel = useImportViewModel();
  const { jobState } = viewModel;
  switch (jobState.status) {
    case 'idle':
      return <ImportOverview viewModel={viewModel} />;
    case 'running':
      return (
        <ImportProgressView
          fileName={jobState.file.name}
          progress={jobState.progress}
          onCancel={viewModel.cancelJob}
        />
      );
    case 'failed':
      return (
        <ImportFailure
          failure={jobState.failure}
          onRetry={viewModel.retryUpload}
          onChooseFile={viewModel.chooseFile}
        />
      );
    case 'ready':
      return (
        <ImportPreview
          fileName={jobState.file.name}
          rows={jobState.rows}
          viewModel={viewModel}
        />
      );
  }
}

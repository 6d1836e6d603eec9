import type { ImportJob, ImportRow } from '../src/core/api/api.types';
import { buildAddressFields } from './builders';
import type { TestRuntime } from './test-runtime';

const JOB_ID = '3f0c7a52-9d1e-4b6a-8c25-71e4d0b9a6f3';

export function buildImportRow(changes: Partial<ImportRow> = {}): ImportRow {
  return {
    ...buildAddressFields(),
    sheetName: '',
    rowNumber: 2,
    matchStatus: 'ready',
    errorCode: null,
    errorField: null,
    ...changes,
  };
}

export function buildUnpinnedRow(changes: Partial<ImportRow> = {}): ImportRow {
  return buildImportRow({
    rowNumber: 3,
    label: 'Old Mill',
    street: 'behind the mill',
    lat: null,
    lng: null,
    matchStatus: 'needs_pin',
    ...changes,
  });
}

/** Gives the file picker a file, and makes the API answer its upload with this job. */
export function stubImportJob(
  { api, services }: TestRuntime,
  changes: Partial<ImportJob>,
) {
  const rowCount = changes.rows?.length ?? 0;
  const job: ImportJob = {
    id: JOB_ID,
    status: 'ready',
    processedRowCount: rowCount,
    totalRowCount: rowCount,
    errorCode: null,
    rows: [],
    ...changes,
  };
  services.files.fileToPick = {
    name: 'codes.csv',
    sizeBytes: 100,
    formDataValue: new Blob(['address,code']),
  };
  api.routes['POST /imports'] = () => ({ status: 202, data: { id: JOB_ID } });
  api.routes['GET /imports/:id'] = () => ({ status: 200, data: job });
}

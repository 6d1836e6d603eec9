import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { ARRIVAL_DISTANCE_FT } from '../../src/modules/alert/utils/alert-state.util';

const numberCell = z
  .string()
  .min(1, 'expected a number')
  .pipe(z.coerce.number('expected a number'));
const latCell = numberCell.pipe(z.number().min(-90).max(90));
const lngCell = numberCell.pipe(z.number().min(-180).max(180));

const traceRowSchema = z.object({
  timestamp: z.iso.datetime({
    offset: true,
    local: true,
    error: 'expected an ISO 8601 time such as 2025-03-01T14:05:00Z',
  }),
  lat: latCell,
  lng: lngCell,
  accuracy_ft: numberCell.pipe(z.number().min(0)),
});

const stopRowSchema = z.object({
  label: z.string().min(1, 'expected a label'),
  lat: latCell,
  lng: lngCell,
  gate_code: z.string(),
  // An empty cell selects the default alert distance.
  alert_distance_ft: z
    .string()
    .transform(cell => cell || null)
    .pipe(numberCell.pipe(z.number().min(ARRIVAL_DISTANCE_FT)).nullable()),
});

export type TraceRow = z.infer<typeof traceRowSchema>;
export type StopRow = z.infer<typeof stopRowSchema>;

export function readTrace(path: string): TraceRow[] {
  const rows = readRows(path, traceRowSchema);
  rows.forEach(({ timestamp }, index) => {
    const previousTimestamp = rows[index - 1]?.timestamp ?? timestamp;
    if (Date.parse(timestamp) < Date.parse(previousTimestamp)) {
      throw new Error(
        `${path}: timestamp ${timestamp} follows the later ${previousTimestamp}`,
      );
    }
  });
  return rows;
}

export function readStops(path: string): StopRow[] {
  return readRows(path, stopRowSchema);
}

function readRows<Schema extends z.ZodObject>(
  path: string,
  schema: Schema,
): z.infer<Schema>[] {
  try {
    const rows = parse<z.infer<Schema>, Record<string, string>>(
      readFileSync(path),
      {
        bom: true,
        trim: true,
        skip_empty_lines: true,
        columns: header => validateHeader(header, Object.keys(schema.shape)),
        on_record: (record, { lines }) => parseRow(record, schema, lines),
      },
    );
    if (rows.length === 0) {
      throw new Error('no data rows');
    }
    return rows;
  } catch (error) {
    throw new Error(`${path}: ${(error as Error).message}`);
  }
}

function validateHeader(header: string[], requiredColumns: string[]): string[] {
  const missingColumns = requiredColumns.filter(name => !header.includes(name));
  if (missingColumns.length > 0) {
    throw new Error(
      `the header lacks ${missingColumns.join(', ')}; expected ${requiredColumns.join(',')}`,
    );
  }
  return header;
}

function parseRow<Schema extends z.ZodObject>(
  record: Record<string, string>,
  schema: Schema,
  lineNumber: number,
): z.infer<Schema> {
  const result = schema.safeParse(record);
  if (result.success) {
    return result.data;
  }
  const descriptions = result.error.issues.map(({ path, message }) => {
    const column = String(path[0]);
    return `${column} "${record[column]}": ${message}`;
  });
  throw new Error(`line ${lineNumber}: ${descriptions.join('; ')}`);
}

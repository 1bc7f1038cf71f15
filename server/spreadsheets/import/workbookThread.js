// Reading a workbook blocks its thread for seconds. This is JavaScript because a thread gets no loader.
import { parentPort, workerData } from 'node:worker_threads';
import readWorkbook from 'read-excel-file/universal';

// A spreadsheet shows 15 digits; those beyond are the noise of binary fractions.
const asText = (cell) => String(typeof cell === 'number' ? +cell.toPrecision(15) : (cell ?? ''));

const { file, batch } = workerData;
for (const { sheet, data } of await readWorkbook(file)) {
  for (let done = 0; done < data.length; done += batch) {
    const rows = data.slice(done, done + batch).map((row) => row.map(asText));
    parentPort.postMessage({ sheet, json: JSON.stringify(rows) });
  }
}
parentPort.postMessage(null);

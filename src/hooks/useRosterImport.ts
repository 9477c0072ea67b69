// Picks a roster, previews it, and applies it.

import { useState } from 'react';
import type { RosterReport } from '@domain/contract/people';
import { messageOf } from '@/lib/failure';
import { offerFile } from '@/services/export.service';
import { transfer } from '@/services/http.service';
import { pickDocument } from '@/services/picker.service';
import { formWith, type LocalFile } from '@/services/upload.service';
import { peopleReads } from './usePeople';
import { refreshReads } from './useWrite';

// With the byte-order mark, Excel saves it back as UTF-8.
const template = '\uFEFFName,Email,Role,Room,Department\r\n';

export const offerTemplate = () => offerFile('roster.csv', template);

export function useRosterImport() {
  const [roster, setRoster] = useState<{
    file: LocalFile;
    report: RosterReport;
    applied: boolean;
  }>();
  const [failure, setFailure] = useState<string>();
  const [reading, setReading] = useState(false);

  async function send(file: LocalFile, apply: boolean) {
    const request = { url: '/users/import', params: { apply: String(apply) } };
    const report = await transfer<RosterReport>({ ...request, ...(await formWith(file)) });
    setRoster({ file, report, applied: apply });
  }

  async function preview() {
    // Systems disagree about a CSV file's media type, so the server judges the bytes.
    const file = await pickDocument(['*/*']);
    if (!file) return;
    setRoster(undefined);
    setFailure(undefined);
    setReading(true);
    await send(file, false).finally(() => setReading(false));
  }

  return {
    roster,
    failure,
    reading,
    choose: () => void preview().catch(error => setFailure(messageOf(error))),
    apply: (file: LocalFile) => send(file, true).then(() => refreshReads(peopleReads)),
  };
}

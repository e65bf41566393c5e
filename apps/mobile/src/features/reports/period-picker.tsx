import type { PeriodChoice } from '@huoyuan/contract/endpoints/reports';
import type { PeriodName } from '@huoyuan/domain/periods';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../i18n/strings';
import { Segmented } from '../../ui/segmented';
import { CalendarSheet } from './calendar-sheet';
import { reportsStrings } from './strings';

interface PeriodPickerProps {
  offered: PeriodName[];
  value: PeriodChoice;
  /** The last day on show, by the server's calendar. The choice of dates opens on its month. */
  lastDay: string | undefined;
  onChange: (period: PeriodChoice) => void;
}

export function PeriodPicker({ offered, value, lastDay, onChange }: PeriodPickerProps): ReactNode {
  const t = useStrings(reportsStrings);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Segmented<PeriodName | 'dates'>
        label={t.period}
        options={[
          ...offered.map((name) => ({ value: name, label: t.periods[name] })),
          { value: 'dates', label: t.chooseDays },
        ]}
        value={typeof value === 'string' ? value : 'dates'}
        onChange={(chosen) => (chosen === 'dates' ? setChoosing(true) : onChange(chosen))}
      />
      {choosing && lastDay !== undefined && (
        <CalendarSheet
          around={lastDay}
          onClose={() => setChoosing(false)}
          onChoose={(period) => {
            setChoosing(false);
            onChange(period);
          }}
        />
      )}
    </>
  );
}

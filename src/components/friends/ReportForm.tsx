import { MAX_REPORT_NOTE_LENGTH, reportReasonSchema, type ReportRequest } from '@driving-tracker/contract';
import { Field, Segments } from '@/components/ui';
import { useAppearance } from '@/contexts/AppearanceContext';

export type ReportDraft = Omit<ReportRequest, 'targetId'>;

export function ReportForm({ draft, onChange }: { draft: ReportDraft; onChange: (draft: ReportDraft) => void }) {
  const text = useAppearance().words.friends.report;
  return (
    <>
      <Segments
        label={text.reason}
        segments={reportReasonSchema.options.map((value) => ({ value, label: text.reasons[value] }))}
        value={draft.reason}
        onChange={(reason) => onChange({ ...draft, reason })}
      />
      <Field
        label={text.note}
        help={`${draft.note.length} / ${MAX_REPORT_NOTE_LENGTH}`}
        multiline
        maxLength={MAX_REPORT_NOTE_LENGTH}
        value={draft.note}
        onChangeText={(note) => onChange({ ...draft, note })}
      />
    </>
  );
}

import {
  AUDIT_ACTION_LABELS,
  createEnumField,
  moderatorNoteSchema,
  REFUSAL_MESSAGES,
  type AuditLogItem,
  type CaseDetails,
  type CaseKind,
  type ConductRecord,
} from '@jabstep/shared';
import { useRouter } from 'next/navigation';
import { formatDateTime } from '../../lib/format';
import { DecisionForm } from '../../ui/DecisionForm';
import { RadioGroup, RadioOption } from '../../ui/Fields';
import { Notice } from '../../ui/Notice';
import { Panel } from '../../ui/Panel';
import { Tag } from '../../ui/Tag';
import { describeAuthor } from '../logs/AuditLogPanel';
import { QUEUES } from '../queues/queues';
import { listVerdicts } from './verdicts';

const NOTE_HINTS: Record<CaseKind, string> = {
  dispute: 'Both players read this.',
  report: 'Only moderators read this.',
  hold: 'The player reads this.',
  signal: 'The player reads this only if you suspend them.',
};

interface RulingPanelProps {
  details: CaseDetails;
  accused: ConductRecord;
}

function RulingForm({ details: { evidence }, accused }: RulingPanelProps) {
  const router = useRouter();
  const verdicts = listVerdicts(evidence, accused);
  const schema = moderatorNoteSchema.shape({
    verdict: createEnumField(
      verdicts.map(({ label }) => label),
      'Pick a ruling.',
    ),
  });
  return (
    <DecisionForm
      schema={schema}
      initialValues={{ verdict: '' }}
      noteHint={NOTE_HINTS[evidence.kind]}
      shouldFocusNote
      submitLabel="Submit ruling"
      successMessage="Case decided."
      onSubmit={async ({ verdict, note }) =>
        verdicts.find(({ label }) => label === verdict)?.submit(note)
      }
      onSuccess={() => router.push(QUEUES[evidence.kind].path)}
    >
      <RadioGroup name="verdict" label="Verdict">
        {verdicts.map(({ label, consequence }) => (
          <RadioOption
            key={label}
            name="verdict"
            value={label}
            label={label}
            description={consequence}
          />
        ))}
      </RadioGroup>
    </DecisionForm>
  );
}

function DecisionSummary({ decision }: { decision: AuditLogItem | null }) {
  if (!decision) return <p className="text-dim">This case needs no ruling.</p>;
  return (
    <>
      <p className="text-lg font-bold">{AUDIT_ACTION_LABELS[decision.action]}</p>
      {decision.note && <Notice>{decision.note}</Notice>}
      <div className="text-sm text-dim wrap-anywhere">
        <p>{describeAuthor(decision)}</p>
        <p>{formatDateTime(decision.createdAt)}</p>
      </div>
    </>
  );
}

export function RulingPanel({ details, accused }: RulingPanelProps) {
  if (!details.isOpen)
    return (
      <Panel title="Ruling" accessory={<Tag color="up">Closed</Tag>}>
        <DecisionSummary decision={details.decision} />
      </Panel>
    );
  return (
    <Panel title="Ruling" accessory={<Tag color="ball">Open</Tag>}>
      {details.hasConflict ? (
        <Notice color="ball">{REFUSAL_MESSAGES.conflict_of_interest}</Notice>
      ) : (
        <RulingForm details={details} accused={accused} />
      )}
    </Panel>
  );
}

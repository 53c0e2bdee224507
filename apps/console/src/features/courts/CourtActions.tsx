import {
  COURT_KIND_LABELS,
  courtEditSchema,
  courtMergeSchema,
  moderatorNoteSchema,
  type CourtSummary,
} from '@jabstep/shared';
import { callAction } from '../../lib/actions';
import { DecisionButton } from '../../ui/DecisionButton';
import { RadioGroup, RadioOption, TextField } from '../../ui/Fields';
import { KeptCourtPicker } from './KeptCourtPicker';

export function EditCourtButton({ court }: { court: CourtSummary }) {
  const { id: courtId, name, kind, city, lat, lng } = court;
  return (
    <DecisionButton
      label="Edit"
      buttonProps={{ variant: 'text', 'aria-label': `Edit ${name}` }}
      title={`Edit ${name}`}
      description="Its games, runs and ranking follow the new name and position."
      schema={courtEditSchema}
      initialValues={{ name, kind, city, lat, lng }}
      submitLabel="Save court"
      successMessage="Court saved."
      onSubmit={(input) => callAction('updateCourt', { ...input, courtId })}
    >
      <div className="grid grid-cols-2 gap-4">
        <TextField name="name" label="Name" />
        <TextField name="city" label="City" />
        <TextField name="lat" label="Latitude" type="number" step="any" />
        <TextField name="lng" label="Longitude" type="number" step="any" />
      </div>
      <RadioGroup name="kind" label="Kind">
        <div className="grid grid-cols-2 gap-4">
          {Object.entries(COURT_KIND_LABELS).map(([value, label]) => (
            <RadioOption key={value} name="kind" value={value} label={label} />
          ))}
        </div>
      </RadioGroup>
    </DecisionButton>
  );
}

export function MergeCourtButton({ court }: { court: CourtSummary }) {
  return (
    <DecisionButton
      label="Merge"
      buttonProps={{ variant: 'text', 'aria-label': `Merge ${court.name}` }}
      title={`Merge ${court.name}`}
      description="This court is removed. Its games, runs and ranked players move to the court that you keep."
      schema={courtMergeSchema}
      initialValues={{ keptCourtId: '' }}
      submitLabel="Merge courts"
      successMessage="Courts merged."
      isDestructive
      onSubmit={(input) => callAction('mergeCourt', { ...input, courtId: court.id })}
    >
      <KeptCourtPicker mergedCourt={court} />
    </DecisionButton>
  );
}

export function RemoveCourtButton({ court }: { court: CourtSummary }) {
  return (
    <DecisionButton
      label="Remove"
      buttonProps={{ variant: 'text', 'aria-label': `Remove ${court.name}` }}
      title={`Remove ${court.name}`}
      description="Upcoming runs here are cancelled, and their players are told. Past games stay, without a court. For a duplicate, merge instead."
      schema={moderatorNoteSchema}
      submitLabel="Remove court"
      successMessage="Court removed."
      isDestructive
      onSubmit={({ note }) => callAction('removeCourt', { courtId: court.id, note })}
    />
  );
}

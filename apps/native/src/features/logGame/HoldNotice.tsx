import { REFUSAL_MESSAGES } from '@jabstep/shared';
import { useAppNavigation } from '../../lib/routes';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';

export function HoldNotice() {
  const navigation = useAppNavigation();
  return (
    <Notice
      icon="pause-octagon-outline"
      color="ball"
      message={REFUSAL_MESSAGES.credibility_hold}
      action={
        <Button
          label="Why"
          variant="outline"
          size="small"
          onPress={() => navigation.push('Standing')}
        />
      }
    />
  );
}

import { goHome } from '@/shared/navigation';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';

export function NotFoundScreen() {
  return (
    <Screen title="Earned Time" footer={<Button label="Go to Home" onPress={goHome} />}>
      <Notice
        icon="link-variant-off"
        title="Nothing here"
        message="That link does not lead to any screen of Earned Time."
      />
    </Screen>
  );
}

import { BackHeader } from '../../components/BackHeader';
import { NotAvailableState } from '../../components/NotAvailableState';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/routes';

export function NotAvailableScreen({ route }: RootScreenProps<'NotAvailable'>) {
  return (
    <Screen>
      <BackHeader title="" />
      <NotAvailableState subject={route.params.subject} />
    </Screen>
  );
}

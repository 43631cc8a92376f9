import type { Action } from '../components';
import { useLocale } from '../i18n';
import { useStackNavigation } from './useStackNavigation';

/** The next step that most empty states offer. */
export function usePlanAction(): Action {
  const { t } = useLocale();
  const navigation = useStackNavigation();
  return {
    label: t('common.planJourney'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Plan' }, { pop: true }),
  };
}

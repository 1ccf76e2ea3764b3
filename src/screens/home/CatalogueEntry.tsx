import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import CallToAction from '../../components/CallToAction';
import Stack from '../../components/Stack';
import Tiles from '../../components/Tiles';
import { useCatalogue } from '../../hooks/queries/useModules';
import { useUser } from '../../hooks/useAccount';
import { subjectLooks } from '../../theme/subjects';
import { classFilter } from '../../utils/schooling';

/** Shortcuts to the subjects that the user's class has, and the way into the whole catalogue. */
export default function CatalogueEntry(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filter = classFilter(useUser());
  const offered = new Set(useCatalogue(filter, Infinity).data?.map(module => module.subject));
  const tiles = [...offered].map(subject => ({
    ...subjectLooks[subject],
    label: t(`common.subjects.${subject}`),
    onPress: () => navigation.navigate('Catalogue', { ...filter, subject }),
  }));
  return (
    <Stack>
      <CallToAction
        title={t('home.catalogue.title')}
        hint={t('home.catalogue.hint')}
        action={{
          icon: 'library',
          label: t('home.catalogue.open'),
          onPress: () => navigation.navigate('Catalogue', filter),
        }}
      />
      <Tiles tiles={tiles} />
    </Stack>
  );
}

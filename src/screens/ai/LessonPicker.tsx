import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Outline } from '../../../contract/api/modules';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Rows from '../../components/Rows';
import Sheet from '../../components/Sheet';
import { useDownloads } from '../../hooks/useDownloads';
import type { Download } from '../../offline/library';

type Picked = Outline['lessons'][number];

/** Picks one lesson among the downloaded modules. */
export default function LessonPicker({
  onPick,
  onClose,
}: {
  onPick(lesson: Picked): void;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const downloads = useDownloads().filter(({ lessons }) => lessons.length > 0);
  const [opened, setOpened] = useState<Download>();

  function openCatalogue(): void {
    onClose();
    navigation.navigate('Catalogue');
  }

  return (
    <Sheet title={opened?.module.title ?? t('ai.studio.pickLesson')} onClose={onClose}>
      {downloads.length === 0 ? (
        <>
          <Notice message={t('ai.studio.noLessons')} />
          <Button label={t('home.catalogue.open')} onPress={openCatalogue} />
        </>
      ) : (
        <Rows>
          {opened
            ? opened.lessons.map(lesson => (
                <Row key={lesson.id} title={lesson.title} onPress={() => onPick(lesson)} />
              ))
            : downloads.map(download => (
                <Row
                  key={download.module.id}
                  title={download.module.title}
                  onPress={() => setOpened(download)}
                />
              ))}
        </Rows>
      )}
    </Sheet>
  );
}

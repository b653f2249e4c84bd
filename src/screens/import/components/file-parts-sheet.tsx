import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Icon, ListRow, Sheet, Spinner} from '../../../components';
import {useDevices} from '../../../context/devices.context';
import {useAsyncAction} from '../../../hooks/use-async-action';
import type {FilePart} from '../../../services/import/import-files.service';

function FilePartRow({part, number}: {part: FilePart; number: number}) {
  const {t} = useTranslation('import');
  const {share} = useDevices();
  const [isShared, setIsShared] = useState(false);
  const shareAction = useAsyncAction(async () => {
    if ((await share.shareFile(await part.createFile())) === 'shared') {
      setIsShared(true);
    }
  });
  return (
    <ListRow
      icon="document-text-outline"
      title={t('files.part', {number})}
      subtitle={t('files.partRange', {first: part.first, last: part.last})}
      trailing={
        shareAction.isBusy ? (
          <Spinner />
        ) : (
          <Icon name="share-outline" tone="brand" />
        )
      }
      onPress={shareAction.run}>
      {isShared && (
        <Badge tone="positive" icon="checkmark" label={t('files.partShared')} />
      )}
    </ListRow>
  );
}

interface FilePartsSheetProps {
  parts: readonly FilePart[];
  onClose(): void;
}

export function FilePartsSheet({parts, onClose}: FilePartsSheetProps) {
  const {t} = useTranslation('import');
  return (
    <Sheet
      icon="documents-outline"
      title={t('files.partsTitle', {fileCount: parts.length})}
      subtitle={t('files.partsHint')}
      onClose={onClose}>
      <View className="gap-2">
        {parts.map((part, index) => (
          <FilePartRow key={part.first} part={part} number={index + 1} />
        ))}
      </View>
    </Sheet>
  );
}

import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ApiImage,
  Card,
  FieldFrame,
  IconButton,
  IconCircle,
  Row,
  RowGroup,
  Text,
} from '../../../components/ui';
import { forgetFile } from '../../../lib/device-files';
import { AppError } from '../../../lib/errors';
import { chooseFile, choosePhotos } from '../../../lib/pickers';
import { toastError } from '../../../lib/toast';
import { PDF_TYPE } from '../pdf';

const photoFrom = async (from) => (await choosePhotos({ from }))[0];

const SOURCES = [
  { name: 'camera', icon: Camera, pick: () => photoFrom('camera') },
  { name: 'library', icon: Images, pick: () => photoFrom('library') },
  { name: 'pdf', icon: FileText, pick: () => chooseFile({ types: PDF_TYPE }) },
];

function ChosenFile({ file, onRemove }) {
  const { t } = useTranslation('documents');
  const look =
    file.type === 'image/jpeg'
      ? {
          title: t('file.photo'),
          leading: (
            <ApiImage uri={file.uri} label="" cache={false} className="h-24 w-20 rounded-field" />
          ),
        }
      : { title: file.name, icon: FileText, tone: 'accent' };
  const remove = onRemove && <IconButton icon={X} label={t('file.remove')} onPress={onRemove} />;
  return (
    <RowGroup>
      <Row {...look} trailing={remove} />
    </RowGroup>
  );
}

/** The form's `file`: a photo or a PDF. It cannot be taken out while `isSending`. */
export function ProofFileField({ form, isSending }) {
  const { t } = useTranslation('documents');
  const { field, fieldState } = useController({ control: form.control, name: 'file' });
  const uri = field.value?.uri;

  // A picker leaves its copy in the app's cache, where no proof may stay.
  useEffect(() => (uri ? () => forgetFile(uri) : undefined), [uri]);

  async function take(pick) {
    try {
      const file = await pick();
      if (!file) return;
      form.clearErrors('file');
      field.onChange(file);
    } catch (error) {
      if (error instanceof AppError) form.setError('file', { message: error.code });
      else toastError(error);
    }
  }

  return (
    <FieldFrame label={t('file.label')} hint={t('file.hint')} error={fieldState.error}>
      {field.value ? (
        <ChosenFile file={field.value} onRemove={!isSending && (() => void field.onChange(null))} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {SOURCES.map(({ name, icon, pick }) => (
            <Card
              key={name}
              flush
              className="min-w-[30%] grow items-center gap-2 px-2 py-4"
              onPress={() => take(pick)}
            >
              <IconCircle icon={icon} tone="accent" />
              <Text variant="strong">{t(`file.${name}`)}</Text>
            </Card>
          ))}
        </View>
      )}
    </FieldFrame>
  );
}

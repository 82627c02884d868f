import { newMessageSchema } from '@ograda/shared/tickets';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { FieldFrame, IconButton, Input } from '../../../components/ui';
import { useIsWide } from '../../../theme';
import { useReplyToTicket } from '../api';

const IN_BROWSER = Platform.OS === 'web';

export function ReplyBox({ ticket, form }) {
  const { t } = useTranslation('tickets');
  const isLaptop = useIsWide() && IN_BROWSER;
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const reply = useReplyToTicket(ticket.id, { form, onSuccess: clearSent });
  const hasWords = field.value.trim() !== '';

  // What was typed while the message was on its way stays in the box.
  function clearSent({ body: sent }) {
    const typed = newMessageSchema.safeParse(form.getValues()).data?.body;
    if (typed?.startsWith(sent)) field.onChange(typed.slice(sent.length).trimStart());
  }

  function sendOnEnter(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (hasWords) reply.submit();
  }

  return (
    <FieldFrame error={fieldState.error}>
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          ref={field.ref}
          // On a phone `rows` is a limit, which only an emptied box needs in order to shrink.
          rows={IN_BROWSER || !field.value ? 1 : undefined}
          aria-label={t('thread.write')}
          placeholder={t('thread.write')}
          invalid={Boolean(fieldState.error)}
          value={field.value}
          onChangeText={field.onChange}
          onKeyPress={isLaptop ? sendOnEnter : undefined}
          className="max-h-36 flex-1 !rounded-3xl !py-3 web:[field-sizing:content]"
        />
        <IconButton
          variant="accent"
          icon={ArrowUp}
          label={t('send')}
          className="mb-0.5"
          disabled={!hasWords}
          busy={reply.isPending}
          onPress={reply.submit}
        />
      </View>
    </FieldFrame>
  );
}

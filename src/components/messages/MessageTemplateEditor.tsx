import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceChip } from '@/components/common/ChoiceChip';
import { FieldFrame } from '@/components/common/form/FieldFrame';
import { FormScreen } from '@/components/common/form/FormScreen';
import { TextField } from '@/components/common/form/TextField';
import { goBackWithToast } from '@/components/common/goBack';
import { Notice } from '@/components/common/Notice';
import { Row } from '@/components/common/Row';
import {
  findUnknownPlaceholders,
  PLACEHOLDERS,
  TEMPLATE_PLACEHOLDER_KEYS,
} from '@/domain/messages';
import { useSaveMessageTemplate } from '@/hooks/messages';
import { useToday } from '@/hooks/useClock';
import { joinWithAnd } from '@/i18n/listFormats';
import { getDefaultMessageBodies, type MessageTemplate } from '@/services/messageTemplates';
import { messageTemplateSchema } from '@/validation/messageTemplateSchema';
import { MessageBubble } from './MessageBubble';

interface MessageTemplateEditorProps {
  template: MessageTemplate;
}

export function MessageTemplateEditor({ template }: MessageTemplateEditorProps): ReactElement {
  const { t } = useTranslation();
  const { id } = template;
  const saveTemplate = useSaveMessageTemplate();
  const form = useForm({
    resolver: zodResolver(messageTemplateSchema),
    defaultValues: { body: template.body },
  });
  const body = useWatch({ control: form.control, name: 'body' });
  const selectionRef = useRef({ start: body.length, end: body.length });

  const defaultBody = getDefaultMessageBodies()[id];
  const placeholderKeys = TEMPLATE_PLACEHOLDER_KEYS[id];
  const examples = {
    ...t('messages.examples', { returnObjects: true }),
    date: useToday(),
    services: t(`messages.serviceExamples.${id}`),
  };
  const exampleValues = Object.fromEntries(placeholderKeys.map((key) => [key, examples[key]]));
  const unknownPlaceholders = findUnknownPlaceholders(body);

  function replaceBody(text: string, cursorIndex: number): void {
    form.setValue('body', text, { shouldDirty: true, shouldValidate: true });
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
  }

  function insertPlaceholder(placeholder: string): void {
    const { start, end } = selectionRef.current;
    replaceBody(body.slice(0, start) + placeholder + body.slice(end), start + placeholder.length);
  }

  return (
    <FormScreen
      title={t(`messages.names.${id}`)}
      submitLabel={t('messages.save')}
      form={form}
      onSubmit={(input) => saveTemplate({ id, ...input })}
      onSaved={() => goBackWithToast(t('messages.saved'))}
    >
      <TextField
        control={form.control}
        name="body"
        label={t('messages.text')}
        multiline
        style={styles.input}
        onSelectionChange={(event) => {
          selectionRef.current = event.nativeEvent.selection;
        }}
        action={
          body === defaultBody
            ? undefined
            : {
                label: t('messages.reset'),
                onPress: () => replaceBody(defaultBody, defaultBody.length),
              }
        }
      />
      {unknownPlaceholders.length > 0 && (
        <Notice
          tone="warning"
          icon="warning-outline"
          message={t('messages.unknownPlaceholders', {
            count: unknownPlaceholders.length,
            names: joinWithAnd(unknownPlaceholders),
          })}
        />
      )}
      <FieldFrame label={t('messages.insert')}>
        <Row wrap>
          {placeholderKeys
            .map((key) => `{${PLACEHOLDERS[key]}}`)
            .map((placeholder) => (
              <ChoiceChip
                key={placeholder}
                label={placeholder}
                onPress={() => insertPlaceholder(placeholder)}
              />
            ))}
        </Row>
      </FieldFrame>
      <FieldFrame label={t('messages.preview')}>
        <MessageBubble body={body} values={exampleValues} />
      </FieldFrame>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 150 } });

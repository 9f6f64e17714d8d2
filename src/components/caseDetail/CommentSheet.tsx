import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useAction } from '../../hooks/useAction';
import { useSheetDiscardGuard } from '../../hooks/useDiscardGuard';
import { Banner, Button, DiscardDialog, FormTextField, Sheet } from '../common';

interface CommentSheetProps {
  purpose: 'sendBack' | 'withdraw';
  commentSchema: z.ZodString;
  onSubmit: (comment: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for the text that accompanies a change to a case. It is open while mounted. */
export function CommentSheet({ purpose, commentSchema, onSubmit, onClose }: CommentSheetProps) {
  const { t } = useTranslation('caseDetail');
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ comment: commentSchema })),
    defaultValues: { comment: '' },
  });
  const guard = useSheetDiscardGuard(formState.isDirty, onClose);
  const submitComment = useAction(onSubmit, {
    onSuccess: onClose,
    onError: message => setError('root', { message }),
  });

  return (
    <>
      <Sheet
        visible
        largeTitle
        title={t(`${purpose}.title`)}
        subtitle={t(`${purpose}.subtitle`)}
        onClose={guard.requestClose}
        footer={
          <Button
            variant={purpose === 'withdraw' ? 'danger' : 'primary'}
            label={t(`${purpose}.action`)}
            loading={submitComment.isPending}
            onPress={handleSubmit(({ comment }) => submitComment.mutate(comment))}
          />
        }
      >
        {formState.errors.root?.message && (
          <Banner colorVariant="red" message={formState.errors.root.message} />
        )}
        <FormTextField
          control={control}
          name="comment"
          label={t(`${purpose}.label`)}
          placeholder={t(`${purpose}.placeholder`)}
          multiline
        />
      </Sheet>
      <DiscardDialog {...guard.dialogProps} />
    </>
  );
}

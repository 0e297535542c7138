import { type Article, articleFields } from '@shared/contracts/articles';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  useArticle,
  useArticleTags,
  useCreateArticle,
  useDeleteArticle,
  useUpdateArticle,
} from '../../../api/articles';
import { FormScreen, SwitchField, TagsField, TextField, useContractForm } from '../../../components/forms';
import { Loaded } from '../../../components/ui';

export const NewArticleScreen = (): ReactElement => <ArticleEditor />;

export function EditArticleScreen({ id }: { id: string }): ReactElement {
  return (
    <Loaded title="Edit article" query={useArticle(id)}>
      {(article) => <ArticleEditor article={article} />}
    </Loaded>
  );
}

function ArticleEditor({ article }: { article?: Article }): ReactElement {
  const create = useCreateArticle();
  const update = useUpdateArticle();
  const deleteArticle = useDeleteArticle();
  const tagsInUse = useArticleTags().data?.items;
  const { title = '', body = '', tags = [], publishedAt } = article ?? {};
  const form = useContractForm(articleFields, { title, body, tags, published: Boolean(publishedAt) });
  const isPublic = useWatch({ control: form.control, name: 'published' });

  return (
    <FormScreen
      title={article ? 'Edit article' : 'New article'}
      form={form}
      record={article}
      submitLabel={isPublic ? (publishedAt ? 'Save' : 'Publish') : 'Save draft'}
      savedMessage={isPublic ? 'Article published' : 'Draft saved'}
      onSubmit={(fields, edit) =>
        article ? update({ params: { id: article.id }, ...edit }) : create({ body: fields })
      }
      remove={
        article && {
          label: 'Delete article',
          question: 'Delete this article?',
          run: () => deleteArticle({ params: { id: article.id } }),
        }
      }
    >
      <TextField form={form} name="title" label="Title" />
      <TextField
        form={form}
        name="body"
        label="Body"
        kind="multiline"
        hint="Plain text. Leave a blank line between paragraphs."
        style={{ minHeight: 260 }}
      />
      <TagsField form={form} name="tags" label="Tags" suggestions={tagsInUse} />
      <SwitchField form={form} name="published" label="Visible to clients" hint="While this is off, it is a draft." />
    </FormScreen>
  );
}

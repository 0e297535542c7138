import type { ReactElement } from 'react';
import { useArticle } from '../../../api/articles';
import { dayOfArticle } from '../../../components/articles/ArticleRow';
import { Divider, Headline, Pill, Row, Screen, Text } from '../../../components/ui';

export function ArticleScreen({ id }: { id: string }): ReactElement {
  return (
    <Screen title="Article" query={useArticle(id)}>
      {(article) => (
        <>
          <Headline>{article.title}</Headline>
          <Row wrap>
            <Text variant="caption" color="muted">{`${article.authorName} · ${dayOfArticle(article)}`}</Text>
            {article.tags.map((tag) => (
              <Pill key={tag} tone="accent" label={tag} />
            ))}
          </Row>
          <Divider />
          {article.body.split(/\n\s*\n/).map((paragraph, index) => (
            <Text key={index} variant="prose" selectable>
              {paragraph}
            </Text>
          ))}
        </>
      )}
    </Screen>
  );
}

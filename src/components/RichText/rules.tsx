import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import Stack from '../Stack';
import Text from '../Text';
import Figure from './Figure';
import Paragraph from './Paragraph';
import { Table, TablePart } from './Table';

const block: RenderFunction = (node, children) => <View key={node.key}>{children}</View>;
const list: RenderFunction = (node, children) => (
  <Stack key={node.key} gap="sm">
    {children}
  </Stack>
);
const verbatim: RenderFunction = (node, _, parents) => (
  <Paragraph key={node.key} node={node} parents={parents} />
);

function tablePart(part: 'head' | 'row' | 'cell'): RenderFunction {
  return (node, children) => (
    <TablePart key={node.key} part={part}>
      {children}
    </TablePart>
  );
}

function listItem(node: ASTNode, children: ReactNode[], [parent]: ASTNode[]): ReactNode {
  const marker =
    parent?.type === 'ordered_list' ? `${Number(parent.attributes.start ?? 1) + node.index}.` : '•';
  return (
    <Stack key={node.key} row gap="sm" align="flex-start">
      <Text variant="reading" aria-hidden>
        {marker}
      </Text>
      <Stack grow gap="sm">
        {children}
      </Stack>
    </Stack>
  );
}

export const rules: RenderRules = {
  body: (node, children) => <Stack key={node.key}>{children}</Stack>,
  textgroup: verbatim,
  fence: verbatim,
  paragraph: block,
  blockquote: block,
  ...Object.fromEntries([1, 2, 3, 4, 5, 6].map(level => [`heading${level}`, block])),
  hardbreak: () => null,
  hr: () => null,
  bullet_list: list,
  ordered_list: list,
  list_item: listItem,
  image: node => (
    <Figure key={node.key} src={String(node.attributes.src)} alt={String(node.attributes.alt)} />
  ),
  table: (node, children) => <Table key={node.key}>{children}</Table>,
  thead: tablePart('head'),
  tbody: block,
  tr: tablePart('row'),
  th: tablePart('cell'),
  td: tablePart('cell'),
};

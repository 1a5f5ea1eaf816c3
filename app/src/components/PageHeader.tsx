import { memo, type ReactNode } from 'react';

import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { ArrowLeft } from './icons';
import { COLUMN, Fill, Row, Spread, Stack } from './layout';
import { Text } from './Text';

interface PageHeaderProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  /** Stands at the far end. */
  children?: ReactNode;
}

export const PageHeader = memo(function PageHeader({
  title,
  subtitle,
  onBack,
  children,
}: PageHeaderProps): ReactNode {
  return (
    <Row $gap={4} style={BAR}>
      <IconButton label="Back" icon={ArrowLeft} onPress={onBack} />
      <Fill>
        <Spread $gap={4}>
          <Stack $gap={0} style={TITLES}>
            <Heading level={1} $type="title">
              {title}
            </Heading>
            {subtitle !== undefined && <Text $type="detail">{subtitle}</Text>}
          </Stack>
          {children}
        </Spread>
      </Fill>
    </Row>
  );
});

const BAR = { ...COLUMN, paddingLeft: 6, paddingTop: 14, paddingBottom: 10 };
const TITLES = { flexShrink: 1 };

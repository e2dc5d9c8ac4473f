import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconSquare, type IconName } from '../../components/Icon';
import { Column, Inline } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { space } from '../../styles/theme';
import { Screen } from '../shared/Screen';
import { SupportCard } from './SupportCard';

interface Props {
  icon: IconName;
  title: string;
  summary: string;
  sections: { title: string; text: string }[];
}

export function LegalPage({ icon, title, summary, sections }: Props): ReactElement {
  return (
    <Screen title={title}>
      {/* With no control in it, the page must take focus to scroll by keyboard. */}
      <Page tabIndex={0}>
        <Card>
          <Inline gap={space.gap}>
            <IconSquare name={icon} size={56} />
            <Text variant="strong">{summary}</Text>
          </Inline>
        </Card>
        <Card style={styles.sections}>
          {sections.map((section) => (
            <Column key={section.title} gap={space.xs}>
              <Text role="heading" aria-level={2} variant="heading">
                {section.title}
              </Text>
              <Text selectable>{section.text}</Text>
            </Column>
          ))}
        </Card>
        <SupportCard />
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: space.lg } });

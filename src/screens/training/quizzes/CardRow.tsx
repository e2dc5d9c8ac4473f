import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Row';
import type { QuizCard } from '../../../services/quizzes';
import { space } from '../../../styles/theme';
import { OriginLink } from '../../shared/OriginLink';

export function CardRow({ card, onPress }: { card: QuizCard; onPress?: () => void }): ReactElement {
  return (
    <View>
      <Row title={card.question} subtitle={card.answer} onPress={onPress} />
      {card.origin && (
        <View style={styles.origin}>
          <OriginLink origin={card.origin} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ origin: { paddingHorizontal: space.md } });

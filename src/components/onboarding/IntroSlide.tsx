import pawOrbitAnimation from '@assets/animations/paw-orbit.json';
import LottieView from 'lottie-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { cardStyles } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { IconBadge } from '@/components/common/IconBadge';
import { Row } from '@/components/common/Row';
import { SpeciesFace } from '@/design/artwork/SpeciesFace';
import { CARE_APPEARANCES, type Appearance } from '@/design/icons';
import { shadowTokens, spaceTokens } from '@/design/tokens';
import { useIsNarrow } from '@/hooks/useIsNarrow';

export const SLIDE_NAMES = ['agenda', 'history', 'reminders'] as const;
export type SlideName = (typeof SLIDE_NAMES)[number];

interface IntroSlideProps {
  name: SlideName;
}

const CARDS = [
  { position: 'top', species: 'dog', coatSeed: '', rotate: '-4deg', translateX: -12 },
  { position: 'middle', species: 'cat', coatSeed: '', rotate: '2deg', translateX: 14 },
  { position: 'bottom', species: 'dog', coatSeed: 'b', rotate: '-2deg', translateX: -8 },
] as const;

const { vaccination, consultation, bath, medication, deworming } = CARE_APPEARANCES;

const CARD_APPEARANCES: Record<SlideName, Record<'top' | 'middle' | 'bottom', Appearance>> = {
  agenda: { top: vaccination, middle: consultation, bottom: bath },
  history: {
    top: vaccination,
    middle: medication,
    bottom: { icon: 'trending-up', tone: 'primary' },
  },
  reminders: {
    top: { icon: 'notifications', tone: 'accent' },
    middle: deworming,
    bottom: { icon: 'logo-whatsapp', tone: 'success' },
  },
};

const ANIMATION_SIZE = { width: 320, height: 320 };
const NARROW_ANIMATION_SIZE = { width: 260, height: 260 };

export function IntroSlide({ name }: IntroSlideProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const animationSize = useIsNarrow() ? NARROW_ANIMATION_SIZE : ANIMATION_SIZE;

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.slide}>
      <View aria-hidden style={styles.illustration}>
        <View style={[styles.animation, animationSize]}>
          <LottieView
            source={pawOrbitAnimation}
            autoPlay={!isMotionReduced}
            loop
            style={animationSize}
          />
        </View>
        {CARDS.map(({ position, species, coatSeed, rotate, translateX }) => (
          <Row
            key={position}
            gap="md"
            style={[cardStyles.surface, styles.card, { transform: [{ translateX }, { rotate }] }]}
          >
            <SpeciesFace species={species} coatSeed={coatSeed} size={46} />
            <Column fill>
              <AppText variant="rowTitle" maxFontSizeMultiplier={1}>
                {t(`onboarding.slides.${name}.${position}.title`)}
              </AppText>
              <AppText variant="caption" maxFontSizeMultiplier={1}>
                {t(`onboarding.slides.${name}.${position}.caption`)}
              </AppText>
            </Column>
            <IconBadge {...CARD_APPEARANCES[name][position]} size={34} />
          </Row>
        ))}
      </View>
      <AppText variant="title" role="heading" isCentered>
        {t(`onboarding.slides.${name}.title`)}
      </AppText>
      <AppText variant="input" color="neutral" isCentered>
        {t(`onboarding.slides.${name}.message`)}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  slide: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spaceTokens.md,
    paddingHorizontal: spaceTokens.xl,
  },
  illustration: {
    flexGrow: 1,
    minHeight: 240,
    maxHeight: 360,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spaceTokens.sm,
  },
  animation: { position: 'absolute' },
  card: { width: '92%', maxWidth: 320, padding: 10, boxShadow: shadowTokens.raised },
});

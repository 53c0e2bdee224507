import {
  calculateStakes,
  CREDIBILITY_HOLD_THRESHOLD,
  DISPUTE_PENALTY,
  MAX_RATED_GAMES_PER_PAIR,
  PROVISIONAL_GAME_COUNT,
  REPORT_PENALTY,
  STARTING_CREDIBILITY,
  STARTING_RATING,
} from '@jabstep/shared';
import { useState } from 'react';
import { useOwnPlayer } from '../../lib/session';
import { Panel } from '../../ui/Panel';
import { Screen } from '../../ui/Screen';
import { StepperField } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { TextSections } from '../../ui/TextSections';
import { StakesSummary } from '../games/StakesPanel';

const GUIDE_SECTIONS = [
  {
    heading: 'Beat better players, gain more',
    text: `Everyone starts at ${STARTING_RATING}. An upset moves both ratings a lot, and an expected win barely moves them. Your first ${PROVISIONAL_GAME_COUNT} rated games move yours faster, so you find your level.`,
  },
  {
    heading: 'Credibility',
    text: `It starts at ${STARTING_CREDIBILITY} and rises by 1 with each confirmed game. Beating a player at 100 pays one and a half times the points; at 0, half. Losses are never scaled. A lost dispute costs ${DISPUTE_PENALTY}, an upheld report ${REPORT_PENALTY}, and below ${CREDIBILITY_HOLD_THRESHOLD} you cannot log games until a moderator has looked.`,
  },
  {
    heading: 'Only confirmed games count',
    text: `Your opponent has 72 hours to confirm. The same two players get ${MAX_RATED_GAMES_PER_PAIR} rated games in 24 hours; more still count for record, streak and badges.`,
  },
  {
    heading: 'Win chance',
    text: 'Ratings creep up for those who play a lot. Win chances and matchups use a separate estimate that does not, and that weighs how close your games were, so a lower-rated player can be the favourite.',
  },
];

export function RatingGuideScreen() {
  const player = useOwnPlayer();
  const [rating, setRating] = useState(player.rating + 100);
  const [credibility, setCredibility] = useState(STARTING_CREDIBILITY);
  return (
    <Screen title="How ratings work">
      <Panel accent="action">
        <Text variant="strong">Try it. You are rated {player.rating}.</Text>
        <StepperField
          label="Their rating"
          value={rating}
          min={0}
          max={3000}
          step={50}
          onChange={setRating}
        />
        <StepperField
          label="Their credibility"
          value={credibility}
          min={0}
          max={100}
          step={10}
          onChange={setCredibility}
        />
        <StakesSummary
          stakes={calculateStakes(player, { rating, credibility, ratedGameCount: 0 })}
        />
      </Panel>
      <TextSections sections={GUIDE_SECTIONS} />
    </Screen>
  );
}

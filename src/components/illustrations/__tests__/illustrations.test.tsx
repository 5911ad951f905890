import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import Svg from 'react-native-svg';

import { CartIllustration } from '../CartIllustration';
import { ErrorIllustration } from '../ErrorIllustration';
import { LabelsIllustration } from '../LabelsIllustration';
import { PlanIllustration } from '../PlanIllustration';
import { SearchIllustration } from '../SearchIllustration';

const ILLUSTRATIONS = {
  CartIllustration,
  ErrorIllustration,
  LabelsIllustration,
  PlanIllustration,
  SearchIllustration,
};

describe.each(Object.entries(ILLUSTRATIONS))('%s', (_, Illustration) => {
  it('is hidden from screen readers', () => {
    render(<Illustration />);

    expect(isHiddenFromAccessibility(screen.UNSAFE_getByType(Svg))).toBe(true);
  });

  it('derives an integer height from its width', () => {
    render(<Illustration width={160} />);

    expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({ width: 160, height: 123 });
  });
});

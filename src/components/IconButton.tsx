import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'style'> {
  icon: IconName;
  color: string;
}

export function IconButton({ icon, color, ...props }: Props): ReactElement {
  return (
    <Touchable style={styles.button} {...props}>
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: TOUCH_TARGET,
    justifyContent: 'center',
    width: TOUCH_TARGET,
  },
});

import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface StepNavigation {
  /** Counts from 1. */
  currentStep: number;
  showStep: (step: number) => void;
}

/** Holds the current step. Android's back button returns to the previous one. */
export function useStepNavigation(): StepNavigation {
  const [currentStep, showStep] = useState(1);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || currentStep === 1) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        showStep(currentStep - 1);
        return true;
      });
      return () => subscription.remove();
    }, [currentStep]),
  );

  return { currentStep, showStep };
}

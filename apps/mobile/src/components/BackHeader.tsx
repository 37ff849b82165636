import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { HeaderBar } from '../ui/HeaderBar';
import { IconButton } from '../ui/IconButton';

interface BackHeaderProps {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}

/** The header of a pushed screen, with its trailing controls as children. */
export function BackHeader({ title, subtitle, children }: BackHeaderProps) {
  const navigation = useAppNavigation();
  const backButton = <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />;
  return <HeaderBar title={title} subtitle={subtitle} leading={backButton} trailing={children} />;
}

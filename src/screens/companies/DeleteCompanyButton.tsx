import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useToast } from '../../components/common';
import { Button } from '../../components/ui';
import { useAppDispatch } from '../../hooks/useStore';
import { deleteCompany } from '../../store/actions/companies';
import type { Company } from '../../types/api';

export function DeleteCompanyButton({ company }: { company: Company }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showToast, runAction } = useToast();

  function removeCompany(): void {
    showToast({ message: `${company.name} deleted`, onUndo: dispatch(deleteCompany(company)) });
    navigation.goBack();
  }

  return (
    <Button
      label="Delete company"
      icon="delete-outline"
      variant="danger"
      size="small"
      onPress={() => runAction(removeCompany)}
    />
  );
}

import type { RegisterCompany } from '@portal/contract';
import { isFlaggedStatus, tidyCompanyNumber } from '@portal/domain';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useWrite } from '@/state/requests';
import type { ApiError } from '@/state/transport';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import type { Tone } from '@/ui/theme';

/** A number with its leading zero left off is looked up only once the typing has paused. */
const PAUSE_MS = 600;
const SHORTEST_NUMBER = 6;

interface Outcome {
  companyNumber: string;
  tone: Tone;
  message: string;
}

function describe({ name, registerStatus }: RegisterCompany): Omit<Outcome, 'companyNumber'> {
  const message = `Filled in from Companies House: ${name}.`;
  if (!isFlaggedStatus(registerStatus)) return { tone: 'good', message };
  return { tone: 'warning', message: `${message} Its status is “${registerStatus}”.` };
}

/** Looks up the number being typed and says how that went. */
export function CompanyLookUp(props: { typed: string; onFound(company: RegisterCompany): void }): ReactNode {
  const { typed } = props;
  const lookUp = useEffectEvent(useWrite('lookUpCompany'));
  const onFound = useEffectEvent(props.onFound);
  const [outcome, setOutcome] = useState<Outcome>();
  const isReady = typed.trim().length >= SHORTEST_NUMBER;
  const companyNumber = isReady ? tidyCompanyNumber(typed).value : undefined;
  const isWhole = companyNumber === typed.trim().toUpperCase();

  useEffect(() => {
    if (!companyNumber) return;
    let isCurrent = true;
    async function ask(number: string): Promise<void> {
      try {
        const company = await lookUp({ body: { companyNumber: number } });
        if (!isCurrent) return;
        onFound(company);
        setOutcome({ companyNumber: number, ...describe(company) });
      } catch (error) {
        const message = `${(error as ApiError).message} You can still type the details.`;
        if (isCurrent) setOutcome({ companyNumber: number, tone: 'warning', message });
      }
    }
    const timer = setTimeout(ask, isWhole ? 0 : PAUSE_MS, companyNumber);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [companyNumber, isWhole]);

  if (!companyNumber)
    return (
      <Text size="small" colour="muted">
        Type its number, and Companies House fills in the rest.
      </Text>
    );
  if (outcome?.companyNumber !== companyNumber) return <Notice tone="muted">Asking Companies House…</Notice>;
  return <Notice tone={outcome.tone}>{outcome.message}</Notice>;
}

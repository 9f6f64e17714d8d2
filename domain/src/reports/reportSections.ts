import type { CaseType } from '../model/case';
import type { Language } from '../model/firm';

const REPORT_TITLES: Record<CaseType, Record<Language, string>> = {
  finding: { en: 'Report of findings', fr: 'Procès-verbal de constat' },
  service: { en: 'Record of service', fr: 'Procès-verbal de signification' },
  enforcement: { en: 'Record of enforcement', fr: 'Procès-verbal d’exécution' },
  other: { en: 'Report', fr: 'Rapport' },
};

const SECTIONS = {
  finding: [
    { id: 'instruction', en: 'Instruction', fr: 'Requête et mission' },
    { id: 'attendance', en: 'Attendance', fr: 'Transport sur les lieux' },
    { id: 'findings', en: 'Findings', fr: 'Constatations' },
    { id: 'statements', en: 'Statements heard', fr: 'Déclarations recueillies' },
    { id: 'closing', en: 'Closing', fr: 'Clôture' },
  ],
  service: [
    { id: 'instruction', en: 'Instruction', fr: 'Requérant' },
    { id: 'servedDocuments', en: 'Documents', fr: 'Acte remis' },
    { id: 'addressee', en: 'Addressee', fr: 'Destinataire' },
    { id: 'attempts', en: 'Attempts', fr: 'Diligences' },
    { id: 'addressChecks', en: 'Address checks', fr: 'Vérification du domicile' },
    { id: 'mannerOfService', en: 'Manner of service and recipient', fr: 'Modalités de remise' },
    { id: 'noticeLeft', en: 'Notice left', fr: 'Avis de passage' },
    { id: 'closing', en: 'Closing', fr: 'Clôture' },
  ],
  enforcement: [
    { id: 'parties', en: 'Parties', fr: 'Parties' },
    { id: 'judgment', en: 'Judgment or warrant', fr: 'Titre exécutoire' },
    { id: 'sumOwed', en: 'Sum owed', fr: 'Sommes dues' },
    {
      id: 'entry',
      en: 'Entry and people present',
      fr: 'Accès aux lieux et personnes présentes',
    },
    { id: 'paymentDemand', en: 'Demand for payment', fr: 'Demande de paiement' },
    { id: 'inventory', en: 'Goods', fr: 'Inventaire' },
    { id: 'outcome', en: 'Outcome', fr: 'Issue' },
    { id: 'closing', en: 'Closing', fr: 'Clôture' },
  ],
  other: [
    { id: 'instruction', en: 'Instruction', fr: 'Mission' },
    { id: 'stepsTaken', en: 'Steps taken', fr: 'Diligences' },
    { id: 'closing', en: 'Closing', fr: 'Clôture' },
  ],
} as const;

export type ReportSectionId = (typeof SECTIONS)[CaseType][number]['id'];

interface ReportSection {
  id: ReportSectionId;
  heading: string;
}

export function getReportTitle(caseType: CaseType, language: Language): string {
  return REPORT_TITLES[caseType][language];
}

export function listReportSections(caseType: CaseType, language: Language): ReportSection[] {
  return SECTIONS[caseType].map(section => ({ id: section.id, heading: section[language] }));
}

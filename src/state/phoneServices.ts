import type { AlertPreview } from '~/services/alerts/alertPreview';
import type { ExportFiles } from '~/services/export/exportFiles';
import type { PdfPrinter } from '~/services/export/pdfPrinter';
import type { HealthStore } from '~/services/health/healthStore';
import type { StoreBrowser } from '~/services/links/storeBrowser';
import type { PlatformServices } from '~/services/platform/platformServices';
import type { RemoteLauncher } from '~/services/sync/remoteLauncher';
import type { TipBilling, TokenHasher } from '~/services/tips/tipBilling';
import type { HomeWidget } from '~/services/widget/homeWidget';

export interface PhoneServices extends PlatformServices {
  appVersion: string;
  remoteLauncher: RemoteLauncher;
  storeBrowser: StoreBrowser;
  alertPreview: AlertPreview;
  exportFiles: ExportFiles;
  pdfPrinter: PdfPrinter;
  healthStore: HealthStore;
  tipBilling: TipBilling;
  tokenHasher: TokenHasher;
  homeWidget: HomeWidget;
}

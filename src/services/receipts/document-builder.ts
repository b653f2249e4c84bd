import type {TFunction} from 'i18next';
import type {StoreFormatter} from '../../domain/formatter';
import {formatPhoneNumber} from '../../domain/phone-number';
import type {PrintBlock, PrintEmphasis} from '../../domain/print-document';
import {i18n} from '../../locales';
import type {Language, Money} from '../../models/common.model';
import type {Sale} from '../../models/sale.model';
import {createStoreFormatter} from '../settings.service';
import type {StoreContext} from '../store-context';

/** Collects the blocks of a customer's document in one language. */
export class DocumentBuilder {
  readonly blocks: PrintBlock[] = [];
  readonly t: TFunction<'receipts'>;
  readonly format: StoreFormatter;

  constructor(context: StoreContext, language: Language) {
    this.t = i18n.getFixedT(language, 'receipts');
    this.format = createStoreFormatter(context, language);
  }

  /** Does nothing after another rule, so an empty section leaves no trace. */
  addRule(): void {
    if (this.blocks.at(-1)?.type !== 'rule') {
      this.blocks.push({type: 'rule'});
    }
  }

  addText(text: string, emphasis?: PrintEmphasis): void {
    this.blocks.push({type: 'text', text, align: 'left', emphasis});
  }

  addCenteredText(text: string, emphasis?: PrintEmphasis): void {
    this.blocks.push({type: 'text', text, align: 'center', emphasis});
  }

  addField(label: string, value: string): void {
    this.blocks.push({type: 'field', label, value});
  }

  addAmount(label: string, amount: Money, emphasis?: PrintEmphasis): void {
    this.blocks.push({
      type: 'amount',
      label,
      amount: this.format.formatMoney(amount),
      emphasis,
    });
  }

  addStoreHeader({name, address, phone}: Sale['store']): void {
    this.addCenteredText(name, 'title');
    this.addCenteredText(address);
    this.addCenteredText(formatPhoneNumber(phone));
    this.addRule();
  }
}

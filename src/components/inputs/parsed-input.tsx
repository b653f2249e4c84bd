import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useFormat} from '../../context/format.context';
import {CURRENCY_FORMATS} from '../../domain/currency';
import {formatMoneyDigits, formatPercent} from '../../domain/format-number';
import {
  parseMoney,
  parsePercent,
  parseQuantity,
  type ParseResult,
} from '../../domain/parse-number';
import {formatPhoneNumber, parsePhoneNumber} from '../../domain/phone-number';
import {createScanDetector} from '../../domain/scanner-keys';
import {useDraftText} from '../../hooks/use-draft-text';
import {useErrorMessage} from '../../hooks/use-error-message';
import type {BasisPoints, Money, Quantity} from '../../models/common.model';
import {Input, type InputProps} from './input';

export interface ValueInputProps<Value> extends Omit<
  InputProps,
  'value' | 'onChange'
> {
  /** Null when the box is empty. An unreadable number is NaN. */
  value: Value | null;
  onChange(value: Value | null): void;
}

interface ParsedInputProps<Value> extends ValueInputProps<Value> {
  /** Reported for unreadable text. Every schema of `Value` must reject it. */
  invalidValue: Value;
  parse(text: string): ParseResult<Value, string>;
  format(value: Value): string;
  /** Returns how `text` was read, if that needs saying. */
  getReading?(value: Value, text: string): string | undefined;
}

function ParsedInput<Value>({
  value,
  invalidValue,
  parse,
  format,
  getReading,
  hint,
  error,
  onChange,
  onBlur,
  onSubmitEditing,
  ...inputProps
}: ParsedInputProps<Value>) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [draftText, setDraft] = useDraftText(value);
  const [isTyping, setIsTyping] = useState(false);
  const [scanDetector] = useState(createScanDetector);
  const hasValue = value !== null && !Object.is(value, invalidValue);
  const text = draftText ?? (hasValue ? format(value) : '');
  const result = text.trim() === '' ? undefined : parse(text);
  const reading = hasValue ? getReading?.(value, text) : undefined;
  // Half-typed text is not an error until the field is left or submitted.
  const showsParseError = result?.ok === false && (!isTyping || !!error);

  function parseValue(nextText: string): Value | null {
    if (nextText.trim() === '') {
      return null;
    }
    const nextResult = parse(nextText);
    return nextResult.ok ? nextResult.value : invalidValue;
  }

  function changeText(nextText: string) {
    const nextValue = parseValue(nextText);
    setIsTyping(true);
    setDraft({text: nextText, value: nextValue});
    onChange(nextValue);
  }

  return (
    <Input
      autoCorrect={false}
      // Selection can lag the focus, and would then take the first typed digit.
      selectTextOnFocus={text !== '' && !isTyping}
      value={text}
      hint={[reading && t('fields.readAs', {value: reading}), hint]
        .filter(Boolean)
        .join(' · ')}
      error={showsParseError ? getErrorMessage(result.code) : error}
      onChange={nextText => {
        scanDetector.trackKey(text, Date.now());
        changeText(nextText);
      }}
      onSubmitEditing={event => {
        // A hardware scanner types into whichever field has the focus.
        const textBeforeScan = scanDetector.getTextBeforeScan(Date.now());
        if (textBeforeScan === undefined) {
          onSubmitEditing?.(event);
        } else {
          changeText(textBeforeScan);
        }
      }}
      onBlur={event => {
        setIsTyping(false);
        if (result?.ok !== false) {
          setDraft(undefined);
        }
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
}

// The numeric keypads of iOS have no minus key.
const SIGNED_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface MoneyInputProps extends ValueInputProps<Money> {
  allowNegative?: boolean;
}

/** A half-width field shows at most this many characters of an amount. */
const MAX_VISIBLE_AMOUNT_LENGTH = 9;

/** Repeats a long amount below the field, where none of its digits is hidden. */
export function MoneyInput({allowNegative, ...inputProps}: MoneyInputProps) {
  const {currency, formatMoney} = useFormat();
  const formatDigits = (amount: Money) => formatMoneyDigits(amount, currency);
  return (
    <ParsedInput<Money>
      prefix={CURRENCY_FORMATS[currency].symbol}
      keyboardType={allowNegative ? SIGNED_KEYBOARD : 'decimal-pad'}
      invalidValue={NaN}
      parse={text => parseMoney(text, currency, {allowNegative})}
      format={formatDigits}
      getReading={amount =>
        formatDigits(amount).length > MAX_VISIBLE_AMOUNT_LENGTH
          ? formatMoney(amount)
          : undefined
      }
      {...inputProps}
    />
  );
}

export interface QuantityInputProps extends ValueInputProps<Quantity> {
  unit?: string;
  allowNegative?: boolean;
}

/** Says how a dot or comma was read, since `1.250` is one and a quarter. */
export function QuantityInput({
  unit,
  allowNegative,
  ...inputProps
}: QuantityInputProps) {
  const {formatQuantity} = useFormat();
  return (
    <ParsedInput<Quantity>
      suffix={unit}
      keyboardType={allowNegative ? SIGNED_KEYBOARD : 'decimal-pad'}
      invalidValue={NaN}
      parse={text => parseQuantity(text, {allowNegative})}
      format={formatQuantity}
      getReading={(quantity, text) =>
        /[.,]/.test(text) ? formatQuantity(quantity, unit) : undefined
      }
      {...inputProps}
    />
  );
}

function parseRate(text: string): ParseResult<BasisPoints, string> {
  const result = parsePercent(text);
  return !result.ok && result.code === 'numberTooLarge'
    ? {ok: false, code: 'percentTooLarge'}
    : result;
}

export function PercentInput(inputProps: ValueInputProps<BasisPoints>) {
  const {language} = useFormat();
  return (
    <ParsedInput<BasisPoints>
      suffix="%"
      keyboardType="decimal-pad"
      invalidValue={NaN}
      parse={parseRate}
      format={rate => formatPercent(rate, language)}
      {...inputProps}
    />
  );
}

/** Its value is in E.164 form. Validate it with `phoneSchema`. */
export function PhoneInput(inputProps: ValueInputProps<string>) {
  const {t} = useTranslation();
  return (
    <ParsedInput<string>
      keyboardType="phone-pad"
      placeholder={t('fields.phonePlaceholder')}
      invalidValue="invalid"
      parse={parsePhoneNumber}
      format={formatPhoneNumber}
      {...inputProps}
    />
  );
}

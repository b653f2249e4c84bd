import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button, ProgressBar} from '../../../components';
import {useNotice} from '../../../context/notice.context';
import {hasOwnStock} from '../../../domain/product';
import {useAppNavigation} from '../../../hooks/use-app-navigation';
import {useProductList} from '../../products/use-product-list';

export function CountFooter({countedCount}: {countedCount: number}) {
  const {t} = useTranslation('stock');
  const navigation = useAppNavigation();
  const {showInfo} = useNotice();
  const productCount = Math.max(
    countedCount,
    useProductList({}, hasOwnStock).length,
  );
  const progressText = t('count.progress', {
    counted: countedCount,
    total: productCount,
  });

  function pauseCount() {
    showInfo(t('count.paused'));
    navigation.goBack();
  }

  return (
    <>
      <AppText variant="captionStrong" tone="muted">
        {progressText}
      </AppText>
      <ProgressBar
        progress={countedCount / productCount}
        label={progressText}
      />
      <View className="flex-row gap-3 pt-1">
        <Button
          variant="outlined"
          icon="pause"
          label={t('count.pause')}
          onPress={pauseCount}
        />
        <Button
          label={t('count.review')}
          className="flex-1"
          onPress={() => navigation.navigate('StockCountReview')}
        />
      </View>
    </>
  );
}

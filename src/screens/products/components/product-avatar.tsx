import {Avatar} from '../../../components';
import {usePhotoUri} from '../../../hooks/use-photo-uri';
import type {Product} from '../../../models/product.model';

interface ProductAvatarProps {
  product: Product;
  size?: 'medium' | 'large';
}

export function ProductAvatar({product, size}: ProductAvatarProps) {
  return (
    <Avatar
      name={product.name}
      imageUri={usePhotoUri(product.photoId)}
      size={size}
    />
  );
}

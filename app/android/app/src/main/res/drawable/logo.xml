<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="100" android:viewportHeight="100">
    <path android:fillColor="#FAF7F2" android:fillType="evenOdd"
        android:pathData="M50,3C28,3 12,19.5 12,41C12,65 36,85 46.5,95.5Q50,98.5 53.5,95.5C64,85 88,65 88,41C88,19.5 72,3 50,3Z M29,37H67C79,37 79,55 66,55H62.5C59.5,61.5 54,65 47,65C36,65 29,57 29,47Z M65,42V47L64.7,50H66C72,50 72,42 67,42Z M41,17C35,23 43,25 39,32C48,26 40,23 41,17Z M54,17C48,23 56,25 52,32C61,26 53,23 54,17Z" />
</vector>

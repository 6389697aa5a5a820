<?xml version="1.0" encoding="utf-8"?>
<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fillViewport="true"
    android:fitsSystemWindows="true"
    android:keepScreenOn="true">

    <LinearLayout
        android:id="@+id/sum_content"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:gravity="center"
        android:orientation="vertical"
        android:padding="16dp">

        <TextView
            android:id="@+id/sum_title"
            style="@style/SumText"
            android:textSize="24sp" />

        <LinearLayout
            android:id="@+id/sum_challenge"
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical">

            <TextView
                android:id="@+id/sum_prompt"
                style="@style/SumText"
                android:textSize="18sp" />

            <TextView
                android:id="@+id/sum_expression"
                style="@style/SumText.Number" />

            <TextView
                android:id="@+id/sum_answer"
                style="@style/SumText.Number"
                android:hint="\?"
                android:textColor="@color/sum_primary"
                android:textColorHint="@color/sum_primary" />

            <TextView
                android:id="@+id/sum_error"
                style="@style/SumText"
                android:accessibilityLiveRegion="assertive"
                android:textColor="@color/sum_error"
                android:textSize="18sp" />

            <!-- SumActivity labels the two icon keys, in the app's language. -->
            <GridLayout
                android:id="@+id/sum_pad"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:columnCount="3"
                android:layoutDirection="ltr">

                <Button style="@style/SumKey.Text" android:text="1" />
                <Button style="@style/SumKey.Text" android:text="2" />
                <Button style="@style/SumKey.Text" android:text="3" />
                <Button style="@style/SumKey.Text" android:text="4" />
                <Button style="@style/SumKey.Text" android:text="5" />
                <Button style="@style/SumKey.Text" android:text="6" />
                <Button style="@style/SumKey.Text" android:text="7" />
                <Button style="@style/SumKey.Text" android:text="8" />
                <Button style="@style/SumKey.Text" android:text="9" />

                <ImageButton
                    android:id="@+id/sum_delete"
                    style="@style/SumKey"
                    android:src="@drawable/ic_sum_delete" />

                <Button style="@style/SumKey.Text" android:text="0" />

                <ImageButton
                    android:id="@+id/sum_submit"
                    style="@style/SumKey"
                    android:backgroundTint="@color/sum_primary"
                    android:src="@drawable/ic_sum_submit" />
            </GridLayout>
        </LinearLayout>

        <Button
            android:id="@+id/sum_stop"
            style="@style/SumKey.Text"
            android:layout_width="match_parent" />
    </LinearLayout>
</ScrollView>

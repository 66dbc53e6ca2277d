<resources>
    <string name="app_name" translatable="false">Linnet</string>
</resources>

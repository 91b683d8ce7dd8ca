import { registerRootComponent } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking } from 'react-native';

import { App } from '@/App';
import type { AppServices } from '@/services/appServices';

import { createDevServices } from './devServices';

function DevApp(): ReactElement | null {
  const [services, setServices] = useState<AppServices>();

  useEffect(() => {
    void Linking.getInitialURL().then((launchUrl) => {
      setServices(createDevServices(new URLSearchParams(launchUrl?.split('?')[1])));
    });
  }, []);

  return services ? <App services={services} /> : null;
}

registerRootComponent(DevApp);

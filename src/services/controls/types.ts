export interface PairedDevice {
  address: string;
  name: string;
}

/** Android's car-connect: which paired Bluetooth device is the car. iOS uses Shortcuts instead. */
export interface CarLink {
  /** Asks for the Bluetooth permission when needed. Null when it is refused. */
  pairedDevices: () => Promise<PairedDevice[] | null>;
  chosenCar: () => Promise<PairedDevice | null>;
  chooseCar: (car: PairedDevice | null) => Promise<void>;
}

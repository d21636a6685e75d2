name: Moscow
aka: [Moskva, Moskau, Moscou]
depth: short
country: RU
region: europe
timeZone: Europe/Moscow
at: [55.7580, 37.6170]
categories: [city]
tagline: Red walls and palatial metro stations
expect: >-
  The UK, US and many other governments advise against all travel to Russia, citing its war on Ukraine, drone attacks and arbitrary detention.
  Foreign bank cards do not work, insurance is usually void and consular help is limited. The city itself is vast and orderly, built in rings around the Kremlin.
highlights: [St Basil's across Red Square, Icons at the Tretyakov, Chandeliers in the metro]
bestMonths: [5, 6, 7, 8, 9]
nights: [3, 5]
climate:
  highC: [-4, -3, 3, 12, 19, 22, 25, 23, 16, 9, 2, -2]
  lowC: [-9, -9, -4, 2, 8, 12, 15, 13, 8, 3, -2, -6]
  rainDays: [11, 9, 8, 8, 8, 10, 10, 9, 9, 10, 10, 11]
closingDays: Jan 1 off
transport: { mode: metro, kmh: 30, accessMinutes: 15, advice: "Buy a Troika card with cash for the metro, trams and buses. Mobile data and satellite positioning are often jammed, so carry a map and your passport." }
areas:
  - { name: Kremlin and Tverskaya, at: [55.7560, 37.6170], stay: true, about: "The fortress and the grand streets north of it." }
  - { name: Zamoskvorechye, at: [55.7380, 37.6150], stay: true, about: "Merchants' streets, galleries and parks south of the river." }
  - { name: Khamovniki, at: [55.7200, 37.5520], about: "The great river bend to the south-west." }
  - { name: Ostankino, at: [55.8250, 37.6380], about: "Soviet showgrounds in the north." }
hubs:
  - { name: Sheremetyevo Airport, is: airport, code: SVO, at: [55.9660, 37.4160], by: train, minutes: 70, how: "Aeroexpress trains run to Belorussky station. Drone alerts often halt flights." }
  - { name: Leningradsky station, is: station, at: [55.7763, 37.6553], by: metro, minutes: 20, how: "St Petersburg trains arrive above Komsomolskaya on the red line." }
dishes:
  - { name: pelmeni, for: meal, about: "Small meat dumplings with soured cream." }
  - { name: blini, for: snack, about: "Thin pancakes with red caviar or jam." }
  - { name: beef Stroganov, for: meal, about: "Strips of fillet in a mustard and cream sauce." }
sights:
  - { name: Red Square, is: square, area: Kremlin and Tverskaya, at: [55.7539, 37.6208], fame: 5, minutes: 50, tags: [history, architecture], setting: outdoor, price: 0, hours: "08:00-23:00; Apr 27-May 10 off",
      why: "Kremlin wall on one side, GUM on the other", about: "The parade ground and site of Lenin's tomb closes without notice for state events." }
  - { name: Moscow Kremlin, is: castle, area: Kremlin and Tverskaya, at: [55.7523, 37.6135], fame: 5, minutes: 180, tags: [history, religion, art], setting: mixed, price: 2, hours: "Fr-We 10:00-17:00", book: advised,
      why: "Coronation churches and Fabergé eggs", about: "Cathedral Square and the Armoury are open on separate tickets." }
  - { name: St Basil's Cathedral, is: church, area: Kremlin and Tverskaya, at: [55.7525, 37.6231], fame: 5, minutes: 55, tags: [architecture, religion], setting: indoor, price: 2, hours: "11:00-17:00", effort: moderate,
      why: "A maze of chapels under twisted domes", about: "Ivan the Terrible built it to mark the capture of Kazan." }
  - { name: Tretyakov Gallery, is: gallery, area: Zamoskvorechye, at: [55.7414, 37.6208], fame: 4, minutes: 150, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00", kids: dull,
      why: "Repin, Vrubel and medieval icons", about: "A textile merchant's gift became the chief collection of Russian art." }
  - { name: Metro stations tour, aka: [Ploshchad Revolyutsii], is: ride, area: Kremlin and Tverskaya, at: [55.7566, 37.6216], fame: 4, minutes: 90, tags: [architecture, art], setting: indoor, price: 1, hours: "10:00-23:00", kids: great, everyDay: true,
      why: "Bronze, marble and mosaic for one fare", about: "Start at Ploshchad Revolyutsii and go on to Mayakovskaya and Komsomolskaya." }
  - { name: GUM, is: shop, area: Kremlin and Tverskaya, at: [55.7547, 37.6215], fame: 4, minutes: 40, tags: [shopping, architecture], setting: indoor, price: 0, hours: "10:00-22:00",
      why: "Ice cream under an 1890s glass roof", about: "Three arcades with iron bridges and a central fountain." }
  - { name: Theatre Square, aka: [Bolshoi Theatre], is: square, area: Kremlin and Tverskaya, at: [55.7595, 37.6192], fame: 4, minutes: 25, tags: [architecture, music], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "The Bolshoi's portico lit for the night", about: "Seats for the ballet are sold well ahead, against a passport." }
  - { name: Cathedral of Christ the Saviour, is: church, area: Kremlin and Tverskaya, at: [55.7446, 37.6055], fame: 3, minutes: 40, tags: [religion, history], setting: indoor, price: 0, hours: "10:00-17:00; Mo 13:00-17:00",
      why: "Dynamited in 1931, rebuilt in the 1990s", about: "An open-air swimming pool occupied the site for decades." }
  - { name: Gorky Park, is: park, area: Zamoskvorechye, at: [55.7312, 37.6035], fame: 3, minutes: 90, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "River lawns and winter skating", about: "Toppled Soviet statues stand in the Muzeon garden across the road." }
  - { name: Museum of Cosmonautics, is: museum, area: Ostankino, at: [55.8229, 37.6398], fame: 3, minutes: 100, tags: [science, history], setting: indoor, price: 1, hours: "Tu-Su 10:00-19:00", kids: great,
      why: "Space dogs and a walk-in Mir module", about: "It lies beneath a titanium rocket trail by the VDNKh showground." }
  - { name: Novodevichy Convent, is: church, area: Khamovniki, at: [55.7262, 37.5563], fame: 3, minutes: 90, tags: [history, religion], setting: outdoor, price: 1, hours: "09:00-17:00", daylight: true,
      why: "Where tsars sent inconvenient sisters", about: "Chekhov and Khrushchev are buried in the cemetery next door." }
  - { name: Sparrow Hills, is: viewpoint, area: Khamovniki, at: [55.7094, 37.5423], fame: 3, minutes: 40, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "The skyline from the university terrace", about: "A wooded bluff above the river and the Luzhniki stadium." }
eateries:
  - { name: Café Pushkin, area: Kremlin and Tverskaya, at: [55.7637, 37.6050], cuisine: [russian], price: 4, serves: [lunch, dinner], hours: "12:00-23:30", book: advised, why: "Stroganov in a make-believe library" }
  - { name: Stolovaya 57, area: Kremlin and Tverskaya, at: [55.7545, 37.6222], cuisine: [russian], price: 1, serves: [lunch, dinner], hours: "10:00-22:00", why: "A Soviet-style canteen on top of GUM" }
  - { name: Dr Zhivago, area: Kremlin and Tverskaya, at: [55.7568, 37.6140], cuisine: [russian], price: 3, serves: [breakfast, lunch, dinner], hours: "08:00-24:00", book: advised, why: "Pelmeni facing the Kremlin" }
  - { name: Jagannath, area: Kremlin and Tverskaya, at: [55.7620, 37.6220], cuisine: [vegetarian], price: 1, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "10:00-22:00", why: "A meat-free counter on Kuznetsky Most" }

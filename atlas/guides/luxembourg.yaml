name: Luxembourg
aka: [Luxembourg City, Lëtzebuerg, Luxemburg]
depth: short
country: LU
region: europe
timeZone: Europe/Luxembourg
at: [49.6112, 6.1300]
categories: [city]
tagline: A fortress town over green gorges
expect: "The capital sits on a sandstone ledge above two river gorges, among the remains of walls that were dismantled in 1867. It is small, wealthy and quiet on Sundays, when hotels are cheapest. Meals are dear, but public transport is free throughout the country."
highlights: [The Corniche above the Grund, Gun galleries inside the Bock, The glass lift to Pfaffenthal]
bestMonths: [5, 6, 7, 8, 9]
nights: [1, 2]
climate:
  highC: [4, 5, 10, 14, 18, 22, 24, 23, 19, 14, 8, 5]
  lowC: [-1, -1, 2, 5, 9, 12, 14, 13, 10, 7, 3, 0]
  rainDays: [12, 10, 10, 9, 10, 10, 10, 9, 9, 11, 12, 13]
closingDays: Jan 1,Dec 25 off
transport: { mode: tram, kmh: 18, accessMinutes: 10, advice: "Just board: trams, buses and second-class trains need no ticket. Public lifts drop to the Grund and Pfaffenthal.", links: [[Grund, Ville Haute, walk, 12], [Kirchberg, Ville Haute, tram, 22], [Kirchberg, Grund, tram, 32]] }
areas:
  - { name: Ville Haute, at: [49.6112, 6.1310], stay: true, about: "The upper town of shops, ministries and the palace." }
  - { name: Grund, at: [49.6088, 6.1355], about: "A village on the floor of the Alzette gorge." }
  - { name: Kirchberg, at: [49.6185, 6.1420], about: "The plateau of banks and European courts." }
  - { name: Hamm, at: [49.6120, 6.1850], about: "Woods on the way to the airport." }
hubs:
  - { name: Luxembourg Airport, aka: [Findel], is: airport, code: LUX, at: [49.6345, 6.2155], by: tram, minutes: 35, how: "The free tram runs through Kirchberg to the centre." }
  - { name: Luxembourg station, is: station, at: [49.6000, 6.1340], by: tram, minutes: 12, how: "Ride the tram over the Adolphe Bridge to Hamilius." }
dishes:
  - { name: Judd mat Gaardebounen, for: meal, about: "Smoked pork collar with broad beans." }
  - { name: Gromperekichelcher, for: snack, diets: [vegetarian], about: "Potato fritters with apple sauce." }
  - { name: crémant, for: drink, about: "Sparkling wine from the Moselle." }
sights:
  - { name: Bock Casemates, is: castle, area: Ville Haute, at: [49.6117, 6.1365], fame: 5, minutes: 55, tags: [history], setting: indoor, price: 2, hours: "10:00-17:00", kids: great, effort: moderate, book: advised,
      why: "Cannon tunnels inside the cliff", about: "Austrian engineers hollowed out the rock on which the first castle stood." }
  - { name: Chemin de la Corniche, is: viewpoint, area: Ville Haute, at: [49.6100, 6.1345], fame: 5, minutes: 35, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A rampart balcony over the valley", about: "The walk follows the wall from the Bock to the law courts." }
  - { name: Grund and Neumünster Abbey, aka: [Grund], is: quarter, area: Grund, at: [49.6095, 6.1362], fame: 4, minutes: 60, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Slate roofs beside a slow river", about: "Paths lead past the abbey to terraced gardens and a fortified footbridge." }
  - { name: Grand Ducal Palace, is: landmark, area: Ville Haute, at: [49.6109, 6.1328], fame: 4, minutes: 20, tags: [architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A head of state on a shopping street", about: "The former town hall is seen from outside, apart from booked tours in high summer." }
  - { name: Notre-Dame Cathedral, is: church, area: Ville Haute, at: [49.6097, 6.1315], fame: 3, minutes: 25, tags: [religion], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:30; Su 14:00-17:30",
      why: "Three needle spires and a royal crypt", about: "John the Blind, killed at Crécy, is buried in this Jesuit church." }
  - { name: Pfaffenthal lift, aka: [Pfaffenthal Panoramic Elevator], is: viewpoint, area: Ville Haute, at: [49.6157, 6.1305], fame: 3, minutes: 25, tags: [views], setting: mixed, price: 0, hours: "06:00-24:00", kids: great, everyDay: true,
      why: "A glass floor over a long drop", about: "The cabin falls some sixty metres from a park to the riverside." }
  - { name: National Museum, aka: [Nationalmusée um Fëschmaart], is: museum, area: Ville Haute, at: [49.6117, 6.1337], fame: 3, minutes: 90, tags: [history, art], setting: indoor, price: 0, hours: "Tu-Su 10:00-18:00",
      why: "A Roman mosaic of the nine Muses", about: "Archaeology fills floors cut deep into the rock, with paintings above." }
  - { name: Lëtzebuerg City Museum, is: museum, area: Ville Haute, at: [49.6100, 6.1337], fame: 3, minutes: 75, tags: [history], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Town models and a room-sized lift", about: "Four old houses explain how the fortress kept changing hands." }
  - { name: Mudam, is: gallery, area: Kirchberg, at: [49.6172, 6.1403], fame: 3, minutes: 80, tags: [art, architecture], setting: indoor, price: 2, hours: "Tu-Su 10:00-18:00",
      why: "I. M. Pei's glass on an old fort", about: "Contemporary shows sit behind the three round towers of Fort Thüngen." }
  - { name: Adolphe Bridge and Pétrusse valley, aka: [Adolphe Bridge], is: park, area: Ville Haute, at: [49.6085, 6.1270], fame: 3, minutes: 45, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "A great stone arch over a park", about: "A cycle and foot deck hangs beneath the span of 1903." }
  - { name: Place Guillaume II market, aka: [Knuedler], is: market, area: Ville Haute, at: [49.6107, 6.1303], fame: 2, minutes: 30, tags: [food], setting: outdoor, price: 0, hours: "We,Sa 07:30-13:30", best: morning,
      why: "Flowers and cheese by the town hall", about: "Stalls gather twice a week round a mounted grand duke." }
  - { name: Luxembourg American Cemetery, is: landmark, area: Hamm, at: [49.6125, 6.1858], fame: 3, minutes: 45, tags: [history], setting: outdoor, price: 0, hours: "09:00-17:00", kids: dull,
      why: "Patton at the head of his men", about: "Over 5,000 graves date mostly from the Battle of the Bulge." }
eateries:
  - { name: Um Dierfgen, area: Ville Haute, at: [49.6128, 6.1315], cuisine: [luxembourgish], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-14:00,18:30-22:00",
      why: "Dumplings and smoked pork" }
  - { name: Brasserie Guillaume, area: Ville Haute, at: [49.6110, 6.1298], cuisine: [french, seafood], price: 3, serves: [lunch, dinner], hours: "11:30-23:00",
      why: "Carpaccio and shellfish all day" }
  - { name: Chocolate House, area: Ville Haute, at: [49.6109, 6.1324], cuisine: [cafe], price: 2, serves: [lunch, snack], diets: [vegetarian], hours: "10:00-18:00", kids: great,
      why: "Chocolate spoons facing the sentries" }
  - { name: Scott's Pub, area: Grund, at: [49.6088, 6.1350], cuisine: [pub], price: 2, serves: [dinner, drinks], hours: "16:00-24:00",
      why: "A terrace by the Grund bridge" }

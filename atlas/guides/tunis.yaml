name: Tunis
aka: [Carthage]
depth: short
country: TN
region: africa
timeZone: Africa/Tunis
at: [36.7995, 10.1780]
categories: [city, hidden-gems]
tagline: Mosaics, souks and what Rome left
expect: "An intact Arab medina adjoins a French boulevard, and the remains of Carthage are scattered through seaside suburbs. It is cheap and less pushy than Morocco. The medina empties at night and on Sundays, and most restaurants close by day in Ramadan. Governments advise against Tunisia's border regions."
highlights: [Roman mosaics at the Bardo, Blue doors in Sidi Bou Said, Rooftops round the Zitouna Mosque]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 4]
climate:
  highC: [16, 17, 19, 22, 27, 31, 34, 35, 30, 27, 21, 17]
  lowC: [8, 8, 10, 12, 16, 19, 22, 23, 21, 17, 13, 9]
  rainDays: [9, 8, 7, 6, 4, 2, 1, 1, 5, 6, 7, 9]
transport: { mode: taxi, kmh: 24, accessMinutes: 8, advice: "Yellow taxis are very cheap on the meter. The TGM train to Carthage has been disrupted by works, so ask before relying on it." }
areas:
  - { name: Medina, at: [36.7985, 10.1710], stay: true, about: "Covered souks and mansion guesthouses." }
  - { name: Ville Nouvelle, at: [36.7995, 10.1810], stay: true, about: "The colonial grid." }
  - { name: Le Bardo, at: [36.8095, 10.1345], about: "The beys' palace suburb." }
  - { name: Carthage, at: [36.8500, 10.3260], about: "Ruins among ambassadors' villas." }
  - { name: Sidi Bou Said, at: [36.8710, 10.3480], stay: true, about: "A cliff village over the gulf." }
hubs:
  - { name: Tunis-Carthage Airport, is: airport, code: TUN, at: [36.8470, 10.2170], by: taxi, minutes: 20, how: "Drivers here inflate fares, so agree one first." }
dishes:
  - { name: brik, for: snack, about: "A runny egg and tuna in crisp thin pastry." }
  - { name: lablabi, for: meal, about: "Chickpea broth and harissa over torn bread." }
  - { name: fish couscous, for: meal, about: "Red, hot and topped with grouper." }
sights:
  - { name: Bardo Museum, aka: [Bardo National Museum], is: museum, area: Le Bardo, at: [36.8094, 10.1345], fame: 5, minutes: 150, tags: [art, history], setting: indoor, price: 1, hours: "Tu-Su 09:30-16:30",
      why: "Virgil and Ulysses in tiny stones", about: "Floors from Roman Africa cover the walls of a palace." }
  - { name: Sidi Bou Said village, aka: [Sidi Bou Said], is: quarter, area: Sidi Bou Said, at: [36.8710, 10.3480], fame: 5, minutes: 100, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate,
      why: "Blue and white by decree", about: "Walk beyond the stalls to the lighthouse." }
  - { name: Medina souks, aka: [Medina of Tunis], is: market, area: Medina, at: [36.7978, 10.1703], fame: 5, minutes: 110, tags: [shopping, history], setting: mixed, price: 0, hours: "Mo-Sa 09:00-17:30", best: morning,
      why: "Perfumers and red felt hat makers", about: "Some carpet shops let you onto their tiled roofs." }
  - { name: Baths of Antoninus, is: ruins, area: Carthage, at: [36.8545, 10.3345], fame: 4, minutes: 65, tags: [history], setting: outdoor, price: 1, hours: "08:30-17:00", kids: great,
      why: "Vast Roman cellars by the sea", about: "One ticket covers all the Carthage sites for a day." }
  - { name: Byrsa Hill, aka: [Byrsa], is: ruins, area: Carthage, at: [36.8527, 10.3237], fame: 4, minutes: 45, tags: [history, views], setting: outdoor, price: 1, hours: "08:30-17:00", effort: moderate,
      why: "Streets from Hannibal's time", about: "The museum on the summit is shut for rebuilding, and the works may close off parts of the hill." }
  - { name: Zitouna Mosque, aka: [Al-Zaytuna Mosque], is: mosque, area: Medina, at: [36.7973, 10.1713], fame: 4, minutes: 20, tags: [religion, architecture], setting: outdoor, price: 0, hours: "Sa-Th 09:00-12:00",
      why: "The hub the souks grew round", about: "Non-Muslims are not always admitted to the courtyard." }
  - { name: Tophet, aka: [Carthage tophet], is: ruins, area: Carthage, at: [36.8413, 10.3228], fame: 3, minutes: 30, tags: [history], setting: outdoor, price: 1, hours: "08:30-17:00", kids: dull,
      why: "Small stones over infants' ashes", about: "Scholars still dispute whether they were sacrificed." }
  - { name: Ennejma Ezzahra, is: palace, area: Sidi Bou Said, at: [36.8693, 10.3483], fame: 3, minutes: 55, tags: [architecture, music], setting: indoor, price: 1, hours: "Tu-Fr 09:30-13:00",
      why: "A musical baron's Arab palace", about: "Water runs down a marble channel through the main hall." }
  - { name: Central Market, is: market, area: Ville Nouvelle, at: [36.7975, 10.1778], fame: 3, minutes: 40, tags: [food], setting: indoor, price: 0, hours: "07:00-13:30", best: morning,
      why: "Mounds of harissa, branches of dates", about: "The fish hall is the loudest." }
  - { name: Avenue Habib Bourguiba, is: quarter, area: Ville Nouvelle, at: [36.7998, 10.1820], fame: 3, minutes: 45, tags: [history, local-life], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Cafés where a revolution gathered", about: "It passes a cathedral and an art nouveau theatre." }
  - { name: Tourbet el Bey, is: landmark, area: Medina, at: [36.7935, 10.1730], fame: 2, minutes: 30, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Su 09:30-16:00",
      why: "Royal graves wearing marble turbans", about: "Green fish-scale domes mark it out." }
  - { name: Belvedere Park, is: park, area: Ville Nouvelle, at: [36.8215, 10.1720], fame: 2, minutes: 60, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:00", kids: great,
      why: "Olive slopes and a domed pavilion", about: "Families gather by the lake at the bottom." }
eateries:
  - { name: Dar El Jeld, area: Medina, at: [36.7995, 10.1683], cuisine: [tunisian], price: 4, serves: [lunch, dinner], hours: "Mo-Sa 12:30-15:00,19:30-22:30; Aug off", book: advised,
      why: "Old Tunis recipes to the sound of a zither" }
  - { name: Fondouk El Attarine, area: Medina, at: [36.7980, 10.1715], cuisine: [tunisian], price: 2, serves: [lunch], diets: [halal], hours: "Mo-Sa 12:00-15:30",
      why: "Lunch in the perfumers' caravanserai" }
  - { name: Au Bon Vieux Temps, area: Sidi Bou Said, at: [36.8708, 10.3500], cuisine: [tunisian], price: 3, serves: [lunch, dinner], hours: "12:00-22:30",
      why: "Couscous on a terrace over the gulf" }
  - { name: Café des Nattes, area: Sidi Bou Said, at: [36.8712, 10.3485], cuisine: [cafe], price: 1, serves: [snack], hours: "09:00-22:00",
      why: "Pine-nut tea on reed mats" }

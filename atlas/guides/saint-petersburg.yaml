name: Saint Petersburg
aka: [St Petersburg, Sankt-Peterburg, Leningrad]
depth: short
country: RU
region: europe
timeZone: Europe/Moscow
at: [59.9355, 30.3250]
categories: [city]
tagline: Imperial palaces on cold canals
expect: >-
  Many governments, including the UK and US, advise against all travel to Russia because of its war on Ukraine and the risk of wrongful arrest.
  Western cards and most insurance do not work. The former capital is a planned city of stucco palaces and long embankments, light all night in June and dark by four in December.
highlights: [State rooms of the Hermitage, Mosaics in the Church on Spilled Blood, Fountains at Peterhof]
bestMonths: [5, 6, 7, 8]
nights: [3, 5]
climate:
  highC: [-3, -2, 2, 9, 16, 20, 23, 21, 16, 9, 3, -1]
  lowC: [-7, -8, -4, 2, 7, 12, 15, 14, 9, 4, -1, -5]
  rainDays: [11, 9, 8, 7, 8, 9, 9, 10, 9, 11, 11, 12]
closingDays: Jan 1 off
transport: { mode: bus, kmh: 16, accessMinutes: 10, advice: "Metro stations are deep and far apart, so buses along Nevsky Prospekt are handier in the centre. Load a Podorozhnik card with cash.", links: [[Peterhof, Historic Centre, ferry, 70], [Peterhof, The Islands, ferry, 80], [Pushkin, Historic Centre, taxi, 55], [Pushkin, The Islands, taxi, 60], [Pushkin, Peterhof, taxi, 55]] }
areas:
  - { name: Historic Centre, at: [59.9360, 30.3200], stay: true, about: "Palaces and canals on the Neva's south bank." }
  - { name: The Islands, at: [59.9480, 30.3120], about: "Petrograd Side and Vasilyevsky, cut off when the bridges lift at night." }
  - { name: Peterhof, at: [59.8845, 29.9085], about: "A palace town on the Gulf of Finland." }
  - { name: Pushkin, aka: [Tsarskoye Selo], at: [59.7170, 30.3970], about: "The tsars' summer town, 25 kilometres south." }
hubs:
  - { name: Pulkovo Airport, is: airport, code: LED, at: [59.8000, 30.2720], by: bus, minutes: 60, how: "Bus 39 connects with the metro at Moskovskaya." }
  - { name: Moskovsky station, is: station, at: [59.9298, 30.3620], by: metro, minutes: 18, how: "Moscow trains arrive halfway along Nevsky Prospekt." }
dishes:
  - { name: pyshki, for: snack, diets: [vegetarian], about: "Hot ring doughnuts with icing sugar." }
  - { name: fried smelt, for: meal, about: "A spring fish that smells of cucumber." }
  - { name: rassolnik, for: meal, about: "Barley soup soured with pickled gherkins." }
sights:
  - { name: Hermitage Museum, aka: [Winter Palace], is: museum, area: Historic Centre, at: [59.9398, 30.3146], fame: 5, minutes: 210, tags: [art, history, architecture], setting: indoor, price: 2, hours: "Tu-Su 11:00-18:00", book: required, effort: moderate,
      why: "Leonardo and Rembrandt in the tsars' home", about: "Hundreds of gilded rooms hold the collection that Catherine the Great began." }
  - { name: Church on Spilled Blood, aka: [Church of the Savior on Blood], is: church, area: Historic Centre, at: [59.9401, 30.3289], fame: 5, minutes: 50, tags: [art, religion], setting: indoor, price: 1, hours: "Th-Tu 10:30-18:00",
      why: "Mosaic from floor to dome", about: "It covers the cobbles where Alexander II was mortally wounded in 1881." }
  - { name: Peterhof gardens, aka: [Peterhof Palace], is: garden, area: Peterhof, at: [59.8845, 29.9085], fame: 5, minutes: 200, tags: [history, nature, architecture], setting: outdoor, price: 2, hours: "May-Oct 10 10:00-19:00", kids: great,
      why: "Gold cascades and trick fountains", about: "Peter the Great's answer to Versailles runs on gravity alone." }
  - { name: St Isaac's Cathedral, is: church, area: Historic Centre, at: [59.9341, 30.3062], fame: 4, minutes: 75, tags: [architecture, views], setting: mixed, price: 1, hours: "Th-Tu 10:30-18:00", effort: moderate,
      why: "Malachite columns and a rooftop walk", about: "A spiral stair climbs to the colonnade around the gilded dome." }
  - { name: Peter and Paul Fortress, is: castle, area: The Islands, at: [59.9502, 30.3165], fame: 4, minutes: 110, tags: [history], setting: mixed, price: 1, hours: "Th-Tu 11:00-17:30",
      why: "Romanov tombs under a needle spire", about: "The city began on this island in 1703, and its prison held Dostoevsky." }
  - { name: Russian Museum, is: gallery, area: Historic Centre, at: [59.9386, 30.3322], fame: 4, minutes: 135, tags: [art], setting: indoor, price: 1, hours: "We-Mo 10:00-18:00; Th 13:00-20:00", kids: dull,
      why: "From icons to Malevich", about: "Repin's barge haulers hang in a grand duke's yellow palace." }
  - { name: Kazan Cathedral, is: church, area: Historic Centre, at: [59.9343, 30.3245], fame: 4, minutes: 30, tags: [religion, architecture], setting: indoor, price: 0, hours: "09:00-19:00",
      why: "A Roman colonnade on Nevsky Prospekt", about: "Worshippers queue for its icon near the tomb of Marshal Kutuzov." }
  - { name: Palace Square, is: square, area: Historic Centre, at: [59.9390, 30.3158], fame: 4, minutes: 30, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Buskers below the Alexander Column", about: "The stage of the revolutions of 1905 and 1917." }
  - { name: Fabergé Museum, is: museum, area: Historic Centre, at: [59.9348, 30.3430], fame: 3, minutes: 70, tags: [art], setting: indoor, price: 1, hours: "10:00-20:45",
      why: "Nine imperial Easter eggs", about: "Enamel and silver fill the restored Shuvalov Palace." }
  - { name: Canal cruise, is: boat, area: Historic Centre, at: [59.9335, 30.3432], fame: 4, minutes: 75, tags: [views, architecture], setting: outdoor, price: 2, hours: "May-Oct 11:00-21:00", kids: great,
      why: "Duck under the low bridges", about: "Boats from the Anichkov Bridge loop through the Moika and the Neva." }
  - { name: Spit of Vasilyevsky Island, aka: [Strelka], is: viewpoint, area: The Islands, at: [59.9440, 30.3068], fame: 3, minutes: 25, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "Palace and fortress across the Neva", about: "Two red beacon columns stand where the river divides." }
  - { name: Summer Garden, is: garden, area: Historic Centre, at: [59.9450, 30.3355], fame: 3, minutes: 45, tags: [nature, art], setting: outdoor, price: 0, hours: "We-Mo 10:00-19:30; May-Sep 10:00-22:00; Apr off",
      why: "Lime alleys and marble gods", about: "The city's first garden was laid out for Peter himself." }
  - { name: Catherine Palace, aka: [Amber Room], is: palace, area: Pushkin, at: [59.7161, 30.3957], fame: 4, minutes: 170, tags: [history, architecture, art], setting: mixed, price: 2, hours: "We-Su 12:00-17:00", book: advised,
      why: "A room panelled in amber", about: "Rastrelli's blue and gold summer palace was rebuilt from a shell after 1944." }
eateries:
  - { name: Pyshechnaya, area: Historic Centre, at: [59.9376, 30.3225], cuisine: [bakery], price: 1, serves: [snack], diets: [vegetarian], hours: "09:00-20:00", kids: great, why: "The same doughnuts since 1958" }
  - { name: Literary Café, area: Historic Centre, at: [59.9364, 30.3187], cuisine: [russian], price: 3, serves: [lunch, dinner], hours: "12:00-23:00", why: "Pushkin's last stop before the duel" }
  - { name: Katyusha, area: Historic Centre, at: [59.9360, 30.3228], cuisine: [russian], price: 3, serves: [lunch, dinner], hours: "12:00-23:00", why: "Dumplings in a flowery parlour" }
  - { name: Palkin, area: Historic Centre, at: [59.9323, 30.3478], cuisine: [russian], price: 4, serves: [dinner], hours: "17:00-23:00", book: advised, why: "Sturgeon and game in the old manner" }

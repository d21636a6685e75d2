name: Brighton
aka: [Brighton and Hove]
depth: short
country: GB
region: europe
timeZone: Europe/London
at: [50.8220, -0.1410]
categories: [city, beach]
tagline: Pebbles, domes and a loud pier
expect: >-
  An hour from London, Brighton has been the place to misbehave since the Prince Regent, and is Britain's best-known gay resort.
  The beach is shingle, the stucco peels and the gulls will take your chips. Sunny weekends and Pride in early August pack the trains.
highlights: [Dragons in the Royal Pavilion, Starlings over the pier in winter, Record shops in North Laine]
bestMonths: [5, 6, 7, 8, 9]
nights: [1, 3]
climate:
  highC: [8, 8, 11, 13, 16, 19, 21, 21, 19, 15, 12, 9]
  lowC: [3, 3, 4, 6, 9, 12, 14, 14, 12, 9, 6, 4]
  rainDays: [12, 10, 9, 8, 8, 7, 7, 8, 8, 11, 12, 12]
closingDays: Dec 25,Dec 26 off
transport:
  mode: bus
  kmh: 15
  accessMinutes: 9
  advice: "Most sights are a walk apart. Tap a bank card on and off the buses; the one to Devil's Dyke does not run every day."
  links: [[The Lanes, The Downs, taxi, 25], [Seafront, The Downs, taxi, 25], [Kemptown, The Downs, taxi, 30]]
areas:
  - { name: The Lanes, at: [50.8230, -0.1400], stay: true, about: "The old fishing town and the shopping streets north of it." }
  - { name: Seafront, at: [50.8210, -0.1500], stay: true, about: "Hotels and arches stretching towards Hove." }
  - { name: Kemptown, at: [50.8200, -0.1290], stay: true, about: "Guesthouses and gay bars east of the pier." }
  - { name: The Downs, at: [50.8850, -0.2120], about: "Chalk hills behind the city." }
hubs:
  - { name: Brighton station, is: station, at: [50.8290, -0.1411], by: walk, minutes: 12, how: "Queens Road runs straight downhill to the sea." }
  - { name: Gatwick Airport, is: airport, code: LGW, at: [51.1565, -0.1610], by: train, minutes: 50, how: "Frequent trains leave from the South Terminal." }
dishes:
  - { name: fish and chips, for: meal, about: "Battered cod or haddock with salt and malt vinegar." }
  - { name: Brighton rock, for: snack, about: "A peppermint stick lettered all the way through." }
  - { name: Harvey's Sussex Best, for: drink, about: "The county's cask bitter, brewed in Lewes." }
sights:
  - { name: Royal Pavilion, is: palace, area: The Lanes, at: [50.8224, -0.1378], fame: 5, minutes: 90, tags: [history, architecture], setting: indoor, price: 2, hours: "10:00-17:00; Dec 24 off",
      why: "India outside and China within", about: "John Nash built it for George IV, who dined beneath a one-ton dragon chandelier." }
  - { name: Brighton Palace Pier, is: landmark, area: Seafront, at: [50.8190, -0.1366], fame: 5, minutes: 75, tags: [local-life, views], setting: mixed, price: 1, hours: "11:00-18:00; Jun-Aug 10:00-21:00", kids: great,
      why: "Hot doughnuts and a helter-skelter", about: "Half a kilometre of planks from 1899 ends in a funfair, with rides charged separately." }
  - { name: Brighton Beach, is: beach, area: Seafront, at: [50.8195, -0.1440], fame: 5, minutes: 90, tags: [beach], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Deckchairs on steep shingle", about: "Artists and shellfish stalls occupy the fishermen's arches behind." }
  - { name: The Lanes alleys, is: quarter, area: The Lanes, at: [50.8218, -0.1408], fame: 4, minutes: 50, tags: [shopping, history], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "Antique rings down flint passages", about: "Some of the twittens are barely wide enough for two." }
  - { name: North Laine, is: quarter, area: The Lanes, at: [50.8262, -0.1388], fame: 4, minutes: 80, tags: [shopping, art], setting: mixed, price: 0, hours: "10:00-18:00",
      why: "Vinyl, vintage and vegan shoes", about: "Snoopers Paradise on Kensington Gardens is the biggest rummage." }
  - { name: West Pier, is: viewpoint, area: Seafront, at: [50.8208, -0.1512], fame: 4, minutes: 30, tags: [views], setting: outdoor, price: 0, hours: "24/7", best: sunset,
      why: "A burnt iron skeleton out at sea", about: "Starlings wheel between the two piers at dusk from November to February." }
  - { name: Brighton Museum and Art Gallery, is: museum, area: The Lanes, at: [50.8236, -0.1380], fame: 3, minutes: 75, tags: [art, history], setting: indoor, price: 2, hours: "Tu-Su 10:00-17:00",
      why: "Dalí's sofa shaped like lips", about: "Design, fashion and local stories fill galleries by the royal stables." }
  - { name: Sea Life Brighton, is: aquarium, area: Kemptown, at: [50.8196, -0.1355], fame: 3, minutes: 80, tags: [animals, architecture], setting: indoor, price: 3, hours: "10:00-16:00", kids: great, book: advised,
      why: "Rays under Victorian vaults", about: "It opened in 1872 and is the oldest aquarium still operating." }
  - { name: Volk's Electric Railway, is: ride, area: Kemptown, at: [50.8188, -0.1325], fame: 3, minutes: 45, tags: [history], setting: outdoor, price: 1, hours: "Apr-Sep 11:15-16:30", kids: great,
      why: "Rattling along the beach since 1883", about: "Little wooden cars run a mile east to Black Rock." }
  - { name: Devil's Dyke, is: hike, area: The Downs, at: [50.8850, -0.2120], fame: 3, minutes: 110, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", effort: moderate,
      why: "A deep dry valley above the Weald", about: "Paragliders launch from the scarp beside the pub." }
  - { name: Toy and Model Museum, is: museum, area: The Lanes, at: [50.8285, -0.1405], fame: 2, minutes: 50, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 11:00-17:00", kids: great,
      why: "Tinplate trains under the real ones", about: "Four arches below the station are packed with Meccano and puppets." }
  - { name: St James's Street, is: nightlife, area: Kemptown, at: [50.8210, -0.1335], fame: 3, minutes: 100, tags: [nightlife, music], setting: indoor, price: 0, hours: "18:00-01:00", best: evening, kids: no,
      why: "Drag, karaoke and show tunes", about: "The pubs here and on Marine Parade welcome all comers." }
eateries:
  - { name: English's, area: The Lanes, at: [50.8212, -0.1393], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "12:00-21:30", book: advised, why: "Oysters in three fishermen's cottages" }
  - { name: Food for Friends, area: The Lanes, at: [50.8215, -0.1415], cuisine: [vegetarian], price: 3, serves: [lunch, dinner], diets: [vegetarian, vegan], hours: "12:00-21:30", why: "Vegetarian cooking since 1981" }
  - { name: The Regency, area: Seafront, at: [50.8220, -0.1508], cuisine: [seafood, british], price: 2, serves: [lunch, dinner], hours: "12:00-21:30", kids: great, why: "Sit-down fish and chips on the front" }
  - { name: Donatello, area: The Lanes, at: [50.8221, -0.1402], cuisine: [italian, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30", why: "Set-price pasta on Brighton Place" }

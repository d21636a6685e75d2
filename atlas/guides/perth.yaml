name: Perth
aka: [Boorloo, Fremantle]
depth: short
country: AU
region: oceania
timeZone: Australia/Perth
at: [-31.9535, 115.8590]
categories: [city, beach]
tagline: Sunsets over the Indian Ocean
expect: >-
  Perth is sunny, spacious and a long way from anywhere, with bushland beside its office towers and white beaches down one side.
  The old port of Fremantle has most of the history, and Rottnest Island takes a full day. Summer is very hot until the afternoon sea breeze arrives.
highlights: [Wild flowers in Kings Park, Quokkas on Rottnest, An evening swim at Cottesloe]
bestMonths: [3, 4, 9, 10, 11]
nights: [3, 5]
climate:
  highC: [31, 32, 30, 26, 22, 19, 18, 19, 21, 23, 27, 30]
  lowC: [18, 18, 17, 14, 10, 9, 8, 8, 10, 12, 14, 17]
  rainDays: [2, 1, 3, 5, 9, 12, 15, 13, 11, 6, 4, 2]
closingDays: Dec 25 off
transport: { mode: train, kmh: 30, accessMinutes: 15, advice: "Buses within the centre are free. Transperth trains reach Cottesloe and Fremantle, paid by SmartRider card or a ticket from the machine." }
areas:
  - { name: City, at: [-31.9535, 115.8570], stay: true, about: "The business grid between the river and Northbridge." }
  - { name: Fremantle, aka: [Freo], at: [-32.0550, 115.7470], stay: true, about: "Gold-rush streets at the river mouth." }
  - { name: Cottesloe, at: [-31.9950, 115.7530], about: "A beach suburb under Norfolk pines." }
hubs:
  - { name: Perth Airport, is: airport, code: PER, at: [-31.9430, 115.9750], by: train, minutes: 35, how: "The Airport line serves Terminals 1 and 2; a bus links 3 and 4 to Redcliffe station." }
dishes:
  - { name: western rock lobster, for: meal, about: "Called crayfish here, and grilled in the half shell." }
  - { name: chilli mussels, for: meal, about: "Fremantle's Italian way, in hot tomato sauce." }
  - { name: a conti roll, for: snack, about: "A long crusty roll of cold cuts and pickled vegetables." }
sights:
  - { name: Kings Park, is: park, area: City, at: [-31.9605, 115.8430], fame: 5, minutes: 130, tags: [nature, views], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Native gardens on a bluff over the river", about: "A treetop walkway passes an ancient boab, and September is peak bloom." }
  - { name: Rottnest Island ferry trip, is: boat, area: Fremantle, at: [-32.0530, 115.7410], fame: 5, minutes: 450, tags: [beach, animals, nature], setting: outdoor, price: 4, hours: "08:00-18:00", book: required, kids: great, effort: moderate,
      why: "Quokkas and car-free coves", about: "Hire a bicycle on Wadjemup, which was once a prison for Aboriginal men." }
  - { name: Fremantle Prison, is: museum, area: Fremantle, at: [-32.0550, 115.7535], fame: 4, minutes: 95, tags: [history], setting: mixed, price: 2, hours: "09:00-17:00", book: advised,
      why: "Built by convicts, used until 1991", about: "Guides take you through the cell blocks to the gallows." }
  - { name: Cottesloe Beach, is: beach, area: Cottesloe, at: [-31.9955, 115.7510], fame: 5, minutes: 120, tags: [beach, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, kids: great,
      why: "Grass terraces above clear water", about: "A groyne shelters the patrolled swimming area." }
  - { name: Fremantle Markets, is: market, area: Fremantle, at: [-32.0563, 115.7492], fame: 4, minutes: 60, tags: [food, shopping], setting: indoor, price: 0, hours: "Fr-Su 09:00-18:00", best: morning,
      why: "Weekend stalls in an 1897 hall", about: "The café strip starts at its door." }
  - { name: WA Museum Boola Bardip, is: museum, area: City, at: [-31.9497, 115.8625], fame: 4, minutes: 130, tags: [history, science], setting: indoor, price: 1, hours: "09:30-17:00; Jan 1,Dec 26 off", kids: great,
      why: "Meteorites and a blue whale", about: "Aboriginal voices lead the story of the state." }
  - { name: Elizabeth Quay, is: quarter, area: City, at: [-31.9585, 115.8570], fame: 4, minutes: 45, tags: [views, architecture], setting: outdoor, price: 0, hours: "24/7",
      why: "A looping bridge and a glass bell tower", about: "The inlet was dug to bring the river back to the city." }
  - { name: Art Gallery of Western Australia, is: gallery, area: City, at: [-31.9505, 115.8615], fame: 3, minutes: 75, tags: [art], setting: indoor, price: 0, hours: "We-Mo 10:00-17:00",
      why: "Desert and Kimberley painting", about: "A sculpture walk circles the roof." }
  - { name: WA Shipwrecks Museum, is: museum, area: Fremantle, at: [-32.0577, 115.7432], fame: 3, minutes: 65, tags: [history], setting: indoor, price: 0, hours: "09:30-17:00; Jan 1,Dec 26 off",
      why: "The stern of the Batavia", about: "Its wreck in 1629 was followed by mutiny and massacre." }
  - { name: Perth Mint, is: museum, area: City, at: [-31.9573, 115.8692], fame: 3, minutes: 70, tags: [history, science], setting: indoor, price: 2, hours: "09:00-17:00; Jan 1,Apr 25,Dec 26 off",
      why: "Molten gold and a one-tonne coin", about: "Tours end in the original melting house." }
  - { name: Round House, is: landmark, area: Fremantle, at: [-32.0561, 115.7412], fame: 3, minutes: 25, tags: [history, views], setting: outdoor, price: 0, hours: "10:30-15:00",
      why: "The colony's first gaol, from 1831", about: "Volunteers fire a signal gun at one o'clock." }
  - { name: Northbridge, is: nightlife, area: City, at: [-31.9475, 115.8590], fame: 3, minutes: 75, tags: [nightlife, food], setting: mixed, price: 0, hours: "17:00-01:00", best: evening, kids: no,
      why: "Small bars behind Chinatown", about: "William Street is the calmer end." }
eateries:
  - { name: Little Creatures, area: Fremantle, at: [-32.0593, 115.7445], cuisine: [pub, pizza], price: 2, serves: [lunch, dinner, drinks], diets: [vegetarian], hours: "11:00-21:30", kids: great, why: "Pale ale beside the tanks" }
  - { name: Cicerello's, area: Fremantle, at: [-32.0587, 115.7435], cuisine: [seafood], price: 2, serves: [lunch, dinner], hours: "10:30-20:00", why: "Fish and chips on the boat harbour" }
  - { name: Petition, area: City, at: [-31.9555, 115.8603], cuisine: [australian], price: 3, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-21:30", why: "Local produce in the old Treasury" }
  - { name: Annalakshmi, area: City, at: [-31.9597, 115.8580], cuisine: [indian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "Tu-Su 12:00-14:00,18:30-21:00", why: "A volunteer-run buffet on the jetty" }

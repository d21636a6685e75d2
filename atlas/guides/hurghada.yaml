name: Hurghada
aka: [Al-Ghardaqa]
depth: short
country: EG
region: africa
timeZone: Africa/Cairo
at: [27.2180, 33.8390]
categories: [beach]
rhythm: beach
tagline: Winter sun and reefs by boat
expect: "Resorts run for forty kilometres along a bare desert shore, with the good coral out by the islands. It is cheap, sunny and a popular place to learn to dive. The town is plain and half built, nearly every beach charges, and winter wind makes boat decks cold."
highlights: [Snorkelling off Giftun Island, The marina in the evening, Fish beside the market]
bestMonths: [3, 4, 5, 10, 11]
nights: [4, 7]
climate:
  highC: [22, 23, 26, 30, 34, 36, 37, 37, 35, 32, 27, 23]
  lowC: [11, 12, 15, 19, 23, 26, 28, 28, 25, 22, 17, 13]
  rainDays: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]
transport: { mode: taxi, kmh: 35, accessMinutes: 7, advice: "Agree fares in Egyptian pounds and carry exact notes. Boat trips normally include collection from your hotel." }
areas:
  - { name: Sakkala, at: [27.2220, 33.8400], stay: true, about: "The middle of town, round the marina." }
  - { name: El Dahar, at: [27.2590, 33.8130], about: "The old town, where Egyptians shop." }
  - { name: Resort strip, at: [27.1500, 33.8240], stay: true, about: "All-inclusive hotels to the south." }
  - { name: El Gouna, at: [27.4000, 33.6760], stay: true, about: "A gated lagoon town to the north." }
hubs:
  - { name: Hurghada Airport, is: airport, code: HRG, at: [27.1890, 33.8050], by: taxi, minutes: 20, how: "Book a transfer before you land." }
dishes:
  - { name: sayadeya, for: meal, about: "Fish baked with onion, on brown rice." }
  - { name: koshari, for: meal, diets: [vegetarian, vegan], about: "Lentils, rice and macaroni with fried onion." }
  - { name: om ali, for: snack, diets: [vegetarian], about: "Pastry baked in sweet milk with nuts." }
sights:
  - { name: Giftun Island boat trip, is: boat, area: Sakkala, at: [27.2250, 33.8425], fame: 5, minutes: 420, tags: [beach, nature], setting: outdoor, price: 3, hours: "09:00-16:00", book: advised, kids: great,
      why: "White sandbars and two reef stops", about: "Day boats land at beach clubs such as Orange Bay and Mahmya." }
  - { name: Red Sea dive boat, is: activity, area: Sakkala, at: [27.2245, 33.8428], fame: 5, minutes: 450, tags: [adventure, animals], setting: outdoor, price: 4, hours: "08:30-16:00", book: required, kids: no,
      why: "Morays and coral pinnacles", about: "Sheltered shallow sites suit a first dive.", tip: "Use a CDWS-licensed centre and leave 24 hours before flying." }
  - { name: Hurghada Marina, is: quarter, area: Sakkala, at: [27.2255, 33.8418], fame: 4, minutes: 60, tags: [nightlife, views], setting: outdoor, price: 0, hours: "09:00-24:00", best: evening,
      why: "A stroll with nobody selling", about: "Terraces face the moored dive safari boats." }
  - { name: El Mina Mosque, is: mosque, area: Sakkala, at: [27.2305, 33.8425], fame: 4, minutes: 30, tags: [architecture, religion], setting: mixed, price: 0, hours: "Sa-Th 09:00-11:30,13:30-17:00",
      why: "Twin minarets over the fishing port", about: "The many-domed mosque was finished in 2012." }
  - { name: Hurghada fish market, is: market, area: Sakkala, at: [27.2288, 33.8420], fame: 3, minutes: 30, tags: [food, local-life], setting: mixed, price: 0, hours: "08:00-17:00", best: morning,
      why: "The reef's residents, on ice", about: "Wooden hulls are still built in the yard nearby." }
  - { name: El Dahar souq, is: market, area: El Dahar, at: [27.2580, 33.8130], fame: 3, minutes: 60, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "10:00-22:00; Fr 14:00-22:00",
      why: "Guavas and mangoes by the crate", about: "Go past the souvenir street to find the produce sheds." }
  - { name: St Shenouda Cathedral, is: church, area: El Dahar, at: [27.2570, 33.8175], fame: 2, minutes: 25, tags: [religion, art], setting: indoor, price: 0, hours: "10:00-17:00; Fr,Su 13:00-17:00",
      why: "An introduction to Coptic worship", about: "Parishioners are usually glad to explain the icons." }
  - { name: Hurghada Grand Aquarium, is: aquarium, area: Resort strip, at: [27.1335, 33.8220], fame: 3, minutes: 100, tags: [animals], setting: mixed, price: 3, hours: "09:00-18:00", kids: great,
      why: "Sharks without getting wet", about: "There is a tunnel, a small zoo and fossil whale casts." }
  - { name: Hurghada Museum, is: museum, area: Resort strip, at: [27.1480, 33.8200], fame: 3, minutes: 70, tags: [history, art], setting: indoor, price: 1, hours: "10:00-13:00,17:00-22:00",
      why: "Wigs, jewels and a pharaoh's daughter", about: "Its theme is beauty in Egypt across five thousand years." }
  - { name: El Mamsha promenade, is: quarter, area: Resort strip, at: [27.1750, 33.8240], fame: 2, minutes: 50, tags: [shopping], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Ice cream on a car-free avenue", about: "The walkway runs behind the hotels, out of sight of the sea." }
  - { name: Abu Tig Marina, is: quarter, area: El Gouna, at: [27.4085, 33.6760], fame: 3, minutes: 90, tags: [views, architecture], setting: outdoor, price: 0, hours: "09:00-23:00", best: sunset,
      why: "Ochre domes and kitesurfers", about: "The town gate may ask for ID and a restaurant booking." }
eateries:
  - { name: Star Fish, area: Sakkala, at: [27.2210, 33.8385], cuisine: [seafood], price: 2, serves: [lunch, dinner], diets: [halal], hours: "12:00-23:30", kids: great,
      why: "Seafood soup on Sheraton Road" }
  - { name: El Halaka, area: Sakkala, at: [27.2285, 33.8412], cuisine: [seafood], price: 2, serves: [lunch, dinner], diets: [halal], hours: "12:00-23:00",
      why: "Grouper opposite the fish market" }
  - { name: Moby Dick, area: Sakkala, at: [27.2170, 33.8395], cuisine: [steakhouse], price: 2, serves: [lunch, dinner], hours: "13:00-23:30",
      why: "Camel steak and cold Stella" }
  - { name: Gad, area: Sakkala, at: [27.2230, 33.8378], cuisine: [egyptian], price: 1, serves: [breakfast, lunch, dinner], diets: [vegetarian, halal], hours: "08:00-24:00",
      why: "Beans, falafel and feteer" }

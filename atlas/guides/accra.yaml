name: Accra
depth: short
country: GH
region: africa
timeZone: Africa/Accra
at: [5.5600, -0.1825]
categories: [city]
tagline: Highlife, jollof and the Black Star
expect: "Ghana's capital is sociable, English-speaking and an easy introduction to West Africa. It has few monuments and no real centre, so the pleasure lies in markets, galleries and nights out. It is always humid, traffic crawls and the sea is dirty and dangerous. Malaria tablets and a yellow fever certificate are needed."
highlights: [Nkrumah's mausoleum, The crush of Makola Market, Live highlife after dark]
bestMonths: [1, 2, 8, 11, 12]
nights: [2, 4]
climate:
  highC: [32, 33, 33, 32, 32, 30, 28, 28, 29, 31, 32, 32]
  lowC: [24, 25, 25, 25, 24, 24, 23, 22, 23, 23, 24, 24]
  rainDays: [1, 2, 4, 6, 9, 11, 5, 4, 5, 6, 3, 2]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 18, accessMinutes: 8, advice: "Uber and Bolt are cheap, and drivers prefer cash. Watch for open drains when walking." }
areas:
  - { name: Osu, at: [5.5580, -0.1830], stay: true, about: "Restaurants and bars off Oxford Street." }
  - { name: Central Accra, aka: [Jamestown], at: [5.5460, -0.2060], about: "Markets, ministries and the old port." }
  - { name: Cantonments, at: [5.5800, -0.1800], stay: true, about: "Embassies on quiet roads." }
  - { name: Labadi, at: [5.5640, -0.1400], about: "Beach hotels to the east." }
  - { name: Legon, at: [5.6640, -0.1880], about: "The university hill." }
hubs:
  - { name: Accra International Airport, aka: [Kotoka], is: airport, code: ACC, at: [5.6060, -0.1720], by: taxi, minutes: 25, how: "App cars collect from the Terminal 3 car park." }
dishes:
  - { name: jollof rice, for: meal, about: "Smoky tomato rice with black pepper sauce." }
  - { name: waakye, for: meal, about: "Rice and beans with a heap of extras, sold in the morning." }
  - { name: kelewele, for: snack, diets: [vegetarian, vegan], about: "Plantain fried with ginger and chilli." }
sights:
  - { name: Kwame Nkrumah Memorial Park, aka: [Kwame Nkrumah Mausoleum], is: museum, area: Central Accra, at: [5.5445, -0.2028], fame: 5, minutes: 70, tags: [history], setting: mixed, price: 1, hours: "10:00-18:00",
      why: "Where independence was declared", about: "The first president lies under a marble sword hilt." }
  - { name: Black Star Square, aka: [Independence Square], is: square, area: Osu, at: [5.5475, -0.1925], fame: 5, minutes: 30, tags: [history, architecture], setting: outdoor, price: 0, everyDay: true, hours: "07:00-18:00",
      why: "A vast parade ground by the sea", about: "It stands empty except on days such as 6 March." }
  - { name: Makola Market, is: market, area: Central Accra, at: [5.5478, -0.2070], fame: 4, minutes: 75, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 08:00-17:30", best: morning,
      why: "Wax prints and giant snails", about: "Women run it, and they dislike being photographed." }
  - { name: Jamestown, is: quarter, area: Central Accra, at: [5.5335, -0.2125], fame: 4, minutes: 90, tags: [history, local-life], setting: outdoor, price: 1, hours: "08:00-17:00",
      why: "Boxing gyms round a striped lighthouse", about: "The old Ga fishing quarter is poor and best seen with a local guide." }
  - { name: National Museum of Ghana, is: museum, area: Central Accra, at: [5.5603, -0.2063], fame: 4, minutes: 70, tags: [history, art], setting: indoor, price: 1, hours: "09:00-16:00",
      why: "Stools, kente and gold weights", about: "The domed hall opened on the eve of independence." }
  - { name: Arts Centre, aka: [Centre for National Culture], is: market, area: Central Accra, at: [5.5450, -0.2005], fame: 3, minutes: 50, tags: [shopping, music], setting: mixed, price: 0, hours: "09:00-17:00",
      why: "Drum makers and hard bargaining", about: "The workshops are behind the stalls." }
  - { name: Labadi Beach, is: beach, area: Labadi, at: [5.5625, -0.1385], fame: 4, minutes: 110, tags: [beach, music], setting: outdoor, price: 1, everyDay: true, hours: "09:00-19:00", best: sunset,
      why: "Horses, acrobats and loudspeakers", about: "Come on a Sunday for the party and stay out of the water." }
  - { name: Artists Alliance Gallery, is: gallery, area: Labadi, at: [5.5575, -0.1560], fame: 3, minutes: 55, tags: [art], setting: indoor, price: 0, hours: "Mo-Sa 10:00-17:00",
      why: "Coffins shaped like fish and cameras", about: "The painter Ablade Glover founded its three floors." }
  - { name: Gallery 1957, is: gallery, area: Central Accra, at: [5.5545, -0.1975], fame: 2, minutes: 35, tags: [art], setting: indoor, price: 0, hours: "Tu-Sa 11:00-18:00",
      why: "The painters collectors are chasing", about: "Find it in the Kempinski hotel complex." }
  - { name: Oxford Street, is: quarter, area: Osu, at: [5.5610, -0.1825], fame: 3, minutes: 50, tags: [shopping, local-life], setting: outdoor, price: 0, everyDay: true, hours: "09:00-22:00",
      why: "Football shirts and kebab smoke", about: "Fair-trade shops hide down the side lanes." }
  - { name: "+233 Jazz Bar", is: nightlife, area: Cantonments, at: [5.5730, -0.1950], fame: 3, minutes: 120, tags: [music], setting: outdoor, price: 1, hours: "Tu-Su 19:30-24:00", best: evening, kids: dull,
      why: "Highlife bands in the open air", about: "The veterans tend to come on after nine." }
  - { name: Legon Botanical Gardens, is: park, area: Legon, at: [5.6640, -0.1880], fame: 2, minutes: 120, tags: [nature, adventure], setting: outdoor, price: 1, hours: "09:00-17:00", kids: great,
      why: "Rope bridges and an egret pond", about: "Each activity has its own small fee." }
eateries:
  - { name: Buka, area: Osu, at: [5.5650, -0.1800], cuisine: [ghanaian, nigerian], price: 2, serves: [lunch, dinner], hours: "12:00-21:00",
      why: "Tilapia and banku on 10th Street" }
  - { name: Country Kitchen, area: Osu, at: [5.5660, -0.1880], cuisine: [ghanaian], price: 1, serves: [lunch], hours: "11:30-18:00",
      why: "Fufu and light soup in Ringway" }
  - { name: Papaye, area: Osu, at: [5.5595, -0.1822], cuisine: [fast-food], price: 1, serves: [lunch, dinner], hours: "10:00-22:30", kids: great,
      why: "Charcoal chicken with fried rice" }
  - { name: The Republic Bar & Grill, area: Osu, at: [5.5620, -0.1815], cuisine: [ghanaian], price: 2, serves: [dinner, drinks], hours: "17:00-24:00", kids: dull,
      why: "Yam chips and cane-spirit cocktails" }

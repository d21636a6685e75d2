name: Almaty
aka: [Alma-Ata]
depth: short
country: KZ
region: asia
timeZone: Asia/Almaty
at: [43.2500, 76.9450]
categories: [city, adventure]
tagline: Café streets that tilt up to glaciers
expect: "Kazakhstan's largest city is a leafy grid sloping towards the Tian Shan, with ski lifts at the end of a city bus route. Cafés and Soviet mosaics make up for a lack of old buildings. Smog settles over the lower town in winter, and rush hours are slow."
highlights: [The gondola from Medeu to Shymbulak, Apples and horse sausage at the Green Bazaar, Steam at the Arasan Baths]
bestMonths: [5, 6, 7, 8, 9]
nights: [3, 4]
climate:
  highC: [1, 3, 10, 18, 23, 28, 30, 30, 24, 17, 8, 2]
  lowC: [-8, -6, 0, 7, 11, 16, 18, 17, 12, 5, -1, -6]
  rainDays: [6, 6, 8, 9, 9, 7, 6, 4, 4, 6, 7, 6]
transport: { mode: taxi, kmh: 21, accessMinutes: 6, advice: "Yandex Go is cheap. Bus 12 climbs to Medeu from opposite Hotel Kazakhstan, and there is a single metro line.", links: [[Centre, Medeu, taxi, 35]] }
areas:
  - { name: Centre, aka: [Golden Square], at: [43.2510, 76.9490], stay: true, about: "The old grid between the bazaar and Abay Avenue." }
  - { name: Koktem, at: [43.2280, 76.9190], about: "Universities and gardens to the south-west." }
  - { name: Medeu, at: [43.1600, 77.0560], about: "A spruce valley above the city." }
hubs:
  - { name: Almaty Airport, is: airport, code: ALA, at: [43.3470, 77.0120], by: taxi, minutes: 35, how: "Order by app, as drivers in the hall overcharge badly." }
  - { name: Almaty-2 station, is: station, at: [43.2738, 76.9392], by: taxi, minutes: 15, how: "Check the ticket, since Almaty-1 is far to the north." }
dishes:
  - { name: beshbarmak, for: meal, about: "Boiled horse or mutton on sheets of pasta." }
  - { name: lagman, for: meal, about: "Uyghur pulled noodles with peppers and beef." }
  - { name: baursak, for: snack, diets: [vegetarian], about: "Puffs of fried dough set out with tea." }
sights:
  - { name: Shymbulak gondola, is: ride, area: Medeu, at: [43.1635, 77.0530], fame: 5, minutes: 200, tags: [views, nature, adventure], setting: outdoor, price: 2, hours: "10:00-17:00", kids: great, best: morning,
      why: "Three lifts to a pass at 3,200 metres", about: "Cabins run for skiers in winter and walkers in summer.", tip: "Lifts stop for maintenance for some weeks in spring and autumn, so check first." }
  - { name: Ascension Cathedral, aka: [Zenkov Cathedral], is: church, area: Centre, at: [43.2587, 76.9532], fame: 5, minutes: 35, tags: [architecture, religion], setting: indoor, price: 0, hours: "08:00-18:30",
      why: "Painted timber that outlasted a quake", about: "It stayed upright in 1911 when most of the town fell." }
  - { name: Green Bazaar, aka: [Zelyony Bazaar], is: market, area: Centre, at: [43.2638, 76.9545], fame: 4, minutes: 60, tags: [food, local-life], setting: indoor, price: 0, hours: "Tu-Su 09:00-18:00", best: morning,
      why: "Mare's milk and Korean salads", about: "Meat aisles are signposted by animal." }
  - { name: Kok Tobe cable car, is: ride, area: Centre, at: [43.2428, 76.9597], fame: 5, minutes: 100, tags: [views], setting: outdoor, price: 2, hours: "11:00-22:00; Tu 16:00-22:00", best: sunset, kids: great,
      why: "A funfair hill with a Beatles bench", about: "The line passes over back gardens from the end of Abay Avenue." }
  - { name: Medeu dam, is: viewpoint, area: Medeu, at: [43.1515, 77.0600], fame: 4, minutes: 60, tags: [views, sport], setting: outdoor, price: 0, hours: "24/7", daylight: true, effort: hard,
      why: "842 steps above the famous rink", about: "The barrier was blasted into place to stop mudflows reaching the city." }
  - { name: Panfilov Park, aka: [Park of 28 Panfilov Guardsmen], is: park, area: Centre, at: [43.2588, 76.9555], fame: 4, minutes: 35, tags: [history, nature], setting: outdoor, price: 0, hours: "24/7",
      why: "Soldiers bursting out of a map", about: "The black war memorial looms over an eternal flame." }
  - { name: Central State Museum, is: museum, area: Centre, at: [43.2358, 76.9507], fame: 3, minutes: 80, tags: [history], setting: indoor, price: 1, hours: "We-Mo 10:00-17:30",
      why: "Steppe gold and a furnished yurt", about: "Four halls go from Bronze Age burials to independence." }
  - { name: Kasteyev Museum of Arts, is: gallery, area: Koktem, at: [43.2357, 76.9194], fame: 3, minutes: 90, tags: [art], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "Herders and collective farms in oils", about: "Felt rugs and silver jewellery have rooms of their own." }
  - { name: Arasan Baths, is: spa, area: Centre, at: [43.2587, 76.9487], fame: 3, minutes: 120, tags: [wellness, architecture], setting: indoor, price: 2, hours: "Tu-Su 08:00-22:30", best: evening, kids: no,
      why: "Be thrashed with oak leaves", about: "Men and women bathe apart, and naked, under late-Soviet domes." }
  - { name: Museum of Folk Musical Instruments, is: museum, area: Centre, at: [43.2587, 76.9570], fame: 2, minutes: 40, tags: [music], setting: indoor, price: 1, hours: "Tu-Su 10:00-18:00",
      why: "The bards' own two-string lutes", about: "They hang in a wooden officers' club of 1908." }
  - { name: Main Botanical Garden, is: garden, area: Koktem, at: [43.2240, 76.9150], fame: 2, minutes: 70, tags: [nature], setting: outdoor, price: 1, hours: "10:00-18:00", kids: great,
      why: "Squirrels, pheasants and wild apples", about: "A hundred hectares of woodland lie off Timiryazev Street." }
  - { name: Arbat, aka: [Zhibek Zholy], is: quarter, area: Centre, at: [43.2618, 76.9430], fame: 3, minutes: 45, tags: [local-life, shopping], setting: outdoor, price: 0, hours: "24/7", best: evening,
      why: "Buskers on the old Silk Road street", about: "The promenade turns uphill along Panfilov Street to the opera house." }
eateries:
  - { name: Navat, area: Centre, at: [43.2535, 76.9560], cuisine: [central-asian], price: 2, serves: [lunch, dinner], diets: [halal], hours: "10:00-23:30", kids: great,
      why: "A carpeted teahouse on Dostyk Avenue" }
  - { name: Daredzhani, area: Centre, at: [43.2570, 76.9490], cuisine: [georgian], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-23:30",
      why: "Cheese bread on Kunayev Street" }
  - { name: Kishlak, area: Centre, at: [43.2440, 76.9345], cuisine: [uzbek], price: 2, serves: [lunch, dinner], hours: "12:00-23:30",
      why: "Lagman on Seifullin Avenue" }
  - { name: Alasha, area: Centre, at: [43.2190, 76.9670], cuisine: [uzbek], price: 3, serves: [lunch, dinner], hours: "12:00-23:30",
      why: "Plov in a mock Bukhara courtyard" }

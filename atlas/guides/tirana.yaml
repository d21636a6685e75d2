name: Tirana
aka: [Tiranë, Tirane]
depth: short
country: AL
region: europe
timeZone: Europe/Tirane
at: [41.3265, 19.8190]
categories: [city, hidden-gems]
tagline: Bunkers, bright paint and espresso
expect: >-
  Albania's capital was sealed off from the world until 1991 and has been building noisily ever since.
  The best sights explain the dictatorship, and the rest of the day is spent in cafés. Carry lek in cash and cross roads warily; the National History Museum is shut for a long renovation.
highlights: [A dictator's five-storey bunker, Climbing the Pyramid at dusk, The long cable car up Dajti]
bestMonths: [4, 5, 6, 9, 10]
nights: [2, 3]
climate:
  highC: [12, 14, 17, 20, 25, 29, 32, 33, 28, 23, 18, 13]
  lowC: [2, 3, 5, 8, 12, 16, 18, 18, 15, 11, 7, 3]
  rainDays: [10, 10, 10, 10, 8, 5, 3, 4, 6, 8, 11, 12]
closingDays: Jan 1 off
transport: { mode: bus, kmh: 13, accessMinutes: 11, advice: "The centre is flat and walkable. Pay bus conductors in coins; the Porcelan line serves Bunk'Art 1 and the cable car." }
areas:
  - { name: Centre, at: [41.3275, 19.8200], stay: true, about: "Italian-built ministries and new towers around the main square." }
  - { name: Blloku, at: [41.3195, 19.8160], stay: true, about: "Once reserved for the Politburo, now for bars." }
  - { name: Linzë, at: [41.3510, 19.8610], about: "The eastern edge of town, under Mount Dajti." }
hubs:
  - { name: Tirana Airport, aka: [Rinas], is: airport, code: TIA, at: [41.4190, 19.7135], by: bus, minutes: 45, how: "An hourly bus stops behind the opera house." }
dishes:
  - { name: tavë kosi, for: meal, about: "Lamb and rice baked in yoghurt and egg." }
  - { name: fërgesë, for: meal, diets: [vegetarian], about: "Peppers, tomato and curd cheese bubbling in a clay dish." }
  - { name: byrek, for: snack, about: "A flaky triangle of cheese, spinach or meat." }
sights:
  - { name: Skanderbeg Square, is: square, area: Centre, at: [41.3283, 19.8182], fame: 5, minutes: 35, tags: [architecture, history], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "Paved with stone from all Albania", about: "The national hero rides opposite a huge socialist mosaic." }
  - { name: Bunk'Art 1, is: museum, area: Linzë, at: [41.3515, 19.8605], fame: 5, minutes: 110, tags: [history], setting: indoor, price: 1, hours: "09:30-16:00",
      why: "Hoxha's shelter from a war that never came", about: "A hundred chilly rooms inside a hill, down to an underground assembly hall." }
  - { name: Bunk'Art 2, is: museum, area: Centre, at: [41.3268, 19.8195], fame: 4, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "09:30-18:00", kids: no,
      why: "The police state, from underneath", about: "The interior ministry's tunnels now record its prisons and border killings." }
  - { name: Dajti Ekspres, is: ride, area: Linzë, at: [41.3505, 19.8610], fame: 4, minutes: 140, tags: [views, nature], setting: outdoor, price: 2, hours: "We-Mo 09:00-17:30", daylight: true, kids: great,
      why: "Fifteen minutes over farms and cliffs", about: "Gondolas climb to a mountain shelf with a view as far as the sea." }
  - { name: Pyramid of Tirana, is: viewpoint, area: Blloku, at: [41.3231, 19.8215], fame: 4, minutes: 35, tags: [architecture, views], setting: outdoor, price: 0, hours: "24/7", best: sunset, effort: moderate, kids: great,
      why: "Steps up a dictator's memorial", about: "Built as a museum to Enver Hoxha and remade for teenagers learning to code." }
  - { name: House of Leaves, aka: [Museum of Secret Surveillance], is: museum, area: Centre, at: [41.3260, 19.8163], fame: 4, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 10:00-16:00; Su 10:00-14:00", kids: dull,
      why: "Bugs, cameras and informers' files", about: "A maternity clinic that became the secret police's listening post." }
  - { name: Et'hem Bey Mosque, is: mosque, area: Centre, at: [41.3278, 19.8193], fame: 4, minutes: 20, tags: [religion, art], setting: indoor, price: 0, hours: "Sa-Th 09:00-11:30,14:00-16:00",
      why: "Trees and waterfalls on mosque walls", about: "A small painted survivor of the years when religion was banned." }
  - { name: Blloku bars, aka: [Blloku], is: nightlife, area: Blloku, at: [41.3203, 19.8168], fame: 4, minutes: 75, tags: [nightlife, local-life], setting: mixed, price: 0, hours: "24/7", best: evening, kids: dull,
      why: "Cocktails opposite Hoxha's villa", about: "Ordinary people were barred from these streets until 1991." }
  - { name: New Bazaar, aka: [Pazari i Ri], is: market, area: Centre, at: [41.3300, 19.8245], fame: 3, minutes: 40, tags: [food, shopping], setting: mixed, price: 0, hours: "08:00-17:00", best: morning,
      why: "Olives, mountain tea and old medals", about: "A glass-roofed market among houses painted with carpet patterns." }
  - { name: Grand Park, aka: [Grand Park of Tirana], is: park, area: Blloku, at: [41.3135, 19.8230], fame: 3, minutes: 70, tags: [nature, local-life], setting: outdoor, price: 0, hours: "24/7", kids: great,
      why: "A lakeside walk away from the horns", about: "Wooded paths and a large playground at the end of the boulevard." }
  - { name: Resurrection Cathedral, is: church, area: Centre, at: [41.3263, 19.8172], fame: 2, minutes: 20, tags: [religion, architecture], setting: indoor, price: 0, hours: "09:00-14:00,16:00-18:00",
      why: "A bell tower of four Easter candles", about: "The Orthodox cathedral of 2012 has a wide mosaic dome." }
eateries:
  - { name: Oda, area: Centre, at: [41.3298, 19.8258], cuisine: [albanian], price: 1, serves: [lunch, dinner], diets: [vegetarian], hours: "12:00-22:30", why: "Stuffed aubergine in an old house" }
  - { name: Era Blloku, area: Blloku, at: [41.3202, 19.8150], cuisine: [albanian, pizza], price: 2, serves: [lunch, dinner], diets: [vegetarian], hours: "11:00-23:00", kids: great, why: "Tavë kosi for families since 1999" }
  - { name: Mullixhiu, area: Blloku, at: [41.3120, 19.8130], cuisine: [albanian], price: 3, serves: [lunch, dinner], hours: "12:00-16:00,18:00-22:00", book: advised, why: "Peasant dishes rethought, by the lake" }
  - { name: Komiteti, area: Blloku, at: [41.3237, 19.8232], cuisine: [cafe], price: 1, serves: [drinks, snack], hours: "09:00-24:00", why: "Raki among communist-era furniture" }

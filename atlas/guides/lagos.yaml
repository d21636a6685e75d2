name: Lagos
aka: [Eko, Lagos Nigeria]
depth: short
country: NG
region: africa
timeZone: Africa/Lagos
at: [6.4300, 3.4230]
categories: [city]
tagline: Afrobeats, art and endless go-slows
expect: "Nigeria's biggest city sets the pace for African music, film and fashion. It is exhausting, with floods, power cuts and jams that last hours. Governments urge caution over robbery and kidnapping here and advise against travel to much of the country, so use arranged transport and avoid late journeys. A visa and yellow fever certificate are required."
highlights: [Five floors of art at Nike's gallery, A night at the New Afrika Shrine, The canopy walk at Lekki]
bestMonths: [1, 2, 11, 12]
nights: [3, 4]
climate:
  highC: [32, 33, 33, 32, 31, 29, 28, 28, 29, 30, 31, 32]
  lowC: [23, 25, 25, 25, 24, 23, 23, 23, 23, 23, 24, 23]
  rainDays: [1, 2, 6, 8, 12, 16, 13, 10, 13, 11, 4, 1]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 15, accessMinutes: 10, advice: "Use a hotel driver, Uber or Bolt, and never motorcycle taxis. Keep each day to either the islands or the mainland.", links: [[Victoria Island, Ikeja, taxi, 80], [Lekki, Ikeja, taxi, 95]] }
areas:
  - { name: Victoria Island, at: [6.4300, 3.4230], stay: true, about: "Banks, hotels and restaurants." }
  - { name: Lagos Island, at: [6.4520, 3.3950], about: "The original town and its markets." }
  - { name: Ikoyi, at: [6.4480, 3.4330], stay: true, about: "Old money behind high walls." }
  - { name: Lekki, at: [6.4370, 3.5080], about: "New estates along the eastern sandbar." }
  - { name: Ikeja, at: [6.6120, 3.3530], about: "The mainland district by the airport." }
hubs:
  - { name: Murtala Muhammed Airport, is: airport, code: LOS, at: [6.5775, 3.3215], by: taxi, minutes: 80, how: "Be met by a driver whose name you already know." }
dishes:
  - { name: suya, for: snack, diets: [halal], about: "Thin beef grilled in peanut and chilli powder." }
  - { name: egusi with pounded yam, for: meal, about: "Melon-seed stew eaten with the right hand." }
  - { name: ewa agoyin, for: meal, about: "Mashed beans under a dark, scorched pepper sauce." }
sights:
  - { name: Nike Art Gallery, is: gallery, area: Lekki, at: [6.4317, 3.4820], fame: 5, minutes: 85, tags: [art], setting: indoor, price: 0, hours: "10:00-18:00; Su 13:00-18:00",
      why: "Thousands of works, frame to frame", about: "The indigo artist who founded it often greets visitors." }
  - { name: Lekki Conservation Centre, is: nature, area: Lekki, at: [6.4415, 3.5355], fame: 5, minutes: 140, tags: [nature, adventure], setting: outdoor, price: 1, everyDay: true, hours: "08:30-16:30", kids: great, effort: moderate, best: morning,
      why: "Swaying walkways over swamp forest", about: "Mona monkeys will take any food they see." }
  - { name: New Afrika Shrine, is: nightlife, area: Ikeja, at: [6.6228, 3.3568], fame: 4, minutes: 130, tags: [music], setting: mixed, price: 1, hours: "Th,Su 18:30-23:00", best: evening, kids: no,
      why: "Afrobeat in the Kuti family's hall", about: "Femi Kuti plays when not on tour; have your driver wait." }
  - { name: Freedom Park, is: park, area: Lagos Island, at: [6.4490, 3.3965], fame: 4, minutes: 50, tags: [history, music], setting: outdoor, price: 1, hours: "10:00-21:00",
      why: "A colonial prison turned arts garden", about: "The stage stands where the gallows did." }
  - { name: National Museum, aka: [Nigerian National Museum], is: museum, area: Lagos Island, at: [6.4445, 3.4033], fame: 3, minutes: 65, tags: [history, art], setting: indoor, price: 1, hours: "Mo-Sa 10:00-16:00",
      why: "Benin brasses and Nok terracottas", about: "It also keeps the car in which a head of state was shot." }
  - { name: John Randle Centre, is: museum, area: Lagos Island, at: [6.4435, 3.4045], fame: 3, minutes: 75, tags: [history, art], setting: indoor, price: 1, hours: "Tu-Sa 10:00-16:00", kids: great,
      why: "Yoruba gods and stories, loudly told", about: "A grass roof slopes over the earth-red building." }
  - { name: Balogun Market, is: market, area: Lagos Island, at: [6.4565, 3.3860], fame: 4, minutes: 70, tags: [shopping, local-life], setting: outdoor, price: 0, hours: "Mo-Sa 09:00-17:00", best: morning, kids: dull,
      why: "Whole streets of lace and wax print", about: "Go with someone local and carry nothing valuable." }
  - { name: Kalakuta Museum, is: museum, area: Ikeja, at: [6.6010, 3.3500], fame: 3, minutes: 55, tags: [music, history], setting: indoor, price: 1, hours: "Mo-Sa 10:00-17:00",
      why: "Fela's bedroom and his many shoes", about: "He is buried in front of the house." }
  - { name: Lekki Arts and Crafts Market, is: market, area: Lekki, at: [6.4370, 3.5070], fame: 3, minutes: 55, tags: [shopping], setting: mixed, price: 0, hours: "Mo-Sa 09:30-17:30",
      why: "Beads, baskets and cast brass", about: "The approach road floods after rain." }
  - { name: Terra Kulture, is: gallery, area: Victoria Island, at: [6.4253, 3.4268], fame: 3, minutes: 45, tags: [art], setting: indoor, price: 0, everyDay: true, hours: "10:00-19:00; Su 12:00-19:00",
      why: "Nigerian books, pictures and musicals", about: "Its theatre is busiest at Easter and Christmas." }
  - { name: Jazzhole, is: shop, area: Ikoyi, at: [6.4435, 3.4220], fame: 2, minutes: 40, tags: [music, shopping], setting: indoor, price: 0, hours: "Mo-Sa 10:30-18:00",
      why: "Rare highlife vinyl on Awolowo Road", about: "There is coffee and cake among the shelves." }
  - { name: Tafawa Balewa Square, is: landmark, area: Lagos Island, at: [6.4470, 3.4015], fame: 2, minutes: 20, tags: [history], setting: outdoor, price: 0, hours: "09:00-17:00",
      why: "Four white horses over the gate", about: "The national flag was first raised here in 1960." }
eateries:
  - { name: Terra Kulture Restaurant, area: Victoria Island, at: [6.4254, 3.4269], cuisine: [nigerian], price: 2, serves: [lunch, dinner], hours: "12:00-21:30",
      why: "Ofada rice on carved furniture" }
  - { name: The Yellow Chilli, area: Victoria Island, at: [6.4265, 3.4200], cuisine: [nigerian], price: 2, serves: [lunch, dinner], hours: "12:00-22:00",
      why: "Seafood okra off Bishop Oluwole Street" }
  - { name: Bogobiri House, area: Ikoyi, at: [6.4425, 3.4215], cuisine: [nigerian], price: 2, serves: [lunch, dinner, drinks], hours: "12:00-22:00",
      why: "Pepper soup in an artists' guesthouse" }
  - { name: Glover Court Suya, area: Ikoyi, at: [6.4555, 3.4385], cuisine: [street-food], price: 1, serves: [snack], diets: [halal], hours: "14:00-22:00",
      why: "Beef in newspaper, eaten in the car" }

name: Maputo
aka: [Lourenço Marques]
depth: short
country: MZ
region: africa
timeZone: Africa/Maputo
at: [-25.9720, 32.5920]
categories: [city]
tagline: Prawns, flame trees and faded deco
expect: >-
  Mozambique's capital has broad avenues named after Marx and Mao, inventive concrete buildings and Portuguese pavement cafés.
  Carry your passport for police checks, photograph no government building and take malaria precautions. Protests have turned violent, and governments advise against travel to Cabo Delgado, far to the north.
highlights: [A mint-green railway station, Sculpture welded from rifles, Prawns chosen at the fish market]
bestMonths: [5, 6, 7, 8, 9]
nights: [2, 3]
climate:
  highC: [30, 30, 30, 28, 27, 25, 25, 26, 27, 27, 28, 30]
  lowC: [22, 22, 22, 19, 17, 14, 14, 15, 17, 18, 20, 21]
  rainDays: [8, 8, 7, 5, 3, 2, 2, 2, 3, 6, 8, 8]
closingDays: Jan 1,Dec 25 off
transport: { mode: taxi, kmh: 24, accessMinutes: 8, advice: "Use the Yango app or agree a price with a txopela, the local tuk-tuk. Walk by day only, and not on the wooded slopes below the bluff." }
areas:
  - { name: Polana, at: [-25.9700, 32.5930], stay: true, about: "Hotels and cafés on the bluff." }
  - { name: Baixa, at: [-25.9720, 32.5700], about: "The old trading town by the docks." }
  - { name: The Marginal, at: [-25.9400, 32.6220], about: "The bay road north towards Costa do Sol." }
hubs:
  - { name: Maputo Airport, is: airport, code: MPM, at: [-25.9240, 32.5740], by: taxi, minutes: 20, how: "Settle the fare first or use a hotel shuttle." }
dishes:
  - { name: piri-piri prawns, for: meal, about: "Split and grilled with garlic, lemon and bird's-eye chilli." }
  - { name: matapa, for: meal, about: "Cassava leaves stewed with peanut, coconut and often crab." }
  - { name: badjias, for: snack, diets: [vegetarian, vegan], about: "Bean fritters pushed into a bread roll." }
sights:
  - { name: Maputo railway station, aka: [CFM station], is: landmark, area: Baixa, at: [-25.9712, 32.5646], fame: 5, minutes: 50, tags: [architecture, history], setting: mixed, price: 1, hours: "08:00-17:00",
      why: "A great dome over a few trains a day", about: "Old locomotives stand on the platforms, and despite the story Eiffel had no part in it." }
  - { name: Central Market, aka: [Mercado Central], is: market, area: Baixa, at: [-25.9705, 32.5685], fame: 5, minutes: 45, tags: [food, local-life], setting: indoor, price: 0, hours: "Mo-Sa 08:00-17:00", best: morning,
      why: "Cashews and home-bottled chilli", about: "The hall of 1901 has baskets and wigs at the back." }
  - { name: Maputo Fortress, aka: [Fortaleza de Maputo], is: castle, area: Baixa, at: [-25.9745, 32.5705], fame: 4, minutes: 40, tags: [history], setting: outdoor, price: 1, hours: "09:30-16:00",
      why: "Where colonial statues were retired", about: "The red walls also guard the carved coffin of King Ngungunhane." }
  - { name: FEIMA craft market, is: market, area: Polana, at: [-25.9665, 32.5960], fame: 4, minutes: 60, tags: [shopping, art], setting: outdoor, price: 0, hours: "09:30-17:00",
      why: "Batiks strung between the trees", about: "Carvers and capulana tailors sell without much pressure in a public garden." }
  - { name: Iron House, aka: [Casa de Ferro], is: landmark, area: Baixa, at: [-25.9705, 32.5730], fame: 4, minutes: 20, tags: [architecture], setting: indoor, price: 1, hours: "Mo-Fr 08:30-15:30",
      why: "A metal kit home too hot to live in", about: "It was shipped from Belgium for the governor in 1892." }
  - { name: Tunduru Gardens, is: garden, area: Baixa, at: [-25.9712, 32.5740], fame: 3, minutes: 35, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:30", kids: great,
      why: "Fruit bats squabbling overhead", about: "A statue of Samora Machel stands outside the Manueline gate." }
  - { name: National Art Museum, aka: [Museu Nacional de Arte], is: gallery, area: Baixa, at: [-25.9655, 32.5715], fame: 3, minutes: 50, tags: [art], setting: indoor, price: 1, hours: "Tu-Fr 11:00-17:00; Sa-Su 14:00-17:00",
      why: "Malangatana's crowded, staring faces", about: "Alberto Chissano's wood figures stand among the canvases." }
  - { name: Núcleo de Arte, is: gallery, area: Polana, at: [-25.9770, 32.5915], fame: 3, minutes: 45, tags: [art, music], setting: mixed, price: 0, hours: "Tu-Su 11:00-18:00",
      why: "Civil-war guns made into thrones", about: "Members of the artists' association work in the yard behind the villa." }
  - { name: Independence Square, aka: [Praça da Independência], is: square, area: Baixa, at: [-25.9690, 32.5730], fame: 3, minutes: 30, tags: [history, architecture], setting: outdoor, price: 0, hours: "24/7", daylight: true,
      why: "City hall and a white concrete spire", about: "The cathedral was finished in 1944 using forced labour." }
  - { name: Santo António da Polana, is: church, area: Polana, at: [-25.9620, 32.5970], fame: 3, minutes: 25, tags: [architecture, religion], setting: mixed, price: 0, hours: "08:00-12:00,15:00-17:00",
      why: "The church they call the lemon squeezer", about: "Coloured glass runs up between the folds of its 1962 roof." }
  - { name: Costa do Sol beach, is: beach, area: The Marginal, at: [-25.9200, 32.6400], fame: 3, minutes: 60, tags: [beach, local-life], setting: outdoor, price: 0, hours: "24/7",
      why: "Football and dhows at low tide", about: "Come to walk, as the bay is too polluted for bathing." }
eateries:
  - { name: Mercado do Peixe, area: The Marginal, at: [-25.9440, 32.6190], cuisine: [seafood], price: 2, serves: [lunch], hours: "10:00-18:00", why: "Buy by the kilo and have it grilled" }
  - { name: Piri-Piri, area: Polana, at: [-25.9748, 32.5935], cuisine: [mozambican], price: 2, serves: [lunch, dinner], hours: "11:30-22:30", why: "Chilli chicken on 24 de Julho" }
  - { name: Zambi, area: Baixa, at: [-25.9785, 32.5785], cuisine: [seafood], price: 3, serves: [lunch, dinner], hours: "Tu-Sa 12:00-22:00; Su 12:00-16:00", why: "Prawns in a Pancho Guedes pavilion" }
  - { name: Polana Serena Varanda, area: Polana, at: [-25.9690, 32.5975], cuisine: [international], price: 4, serves: [lunch, dinner, snack], diets: [vegetarian], hours: "12:00-22:00", why: "The terrace of a 1922 grand hotel" }

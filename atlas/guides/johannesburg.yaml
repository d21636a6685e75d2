name: Johannesburg
aka: [Joburg, Jozi, Soweto]
depth: short
country: ZA
region: africa
timeZone: Africa/Johannesburg
at: [-26.1460, 28.0420]
categories: [city]
tagline: Gold, apartheid and what came after
expect: "No city explains South Africa better than this one, built on a gold reef at 1,750 metres. Life goes on in pockets, among trees and electric fences. Violent crime is a real risk, so ride from door to door and see the inner city with a guide. Power and water cuts happen."
highlights: [The Apartheid Museum, Vilakazi Street in Soweto, The court built from prison bricks]
bestMonths: [3, 4, 5, 9, 10]
nights: [2, 3]
climate:
  highC: [26, 25, 24, 21, 19, 16, 17, 20, 23, 24, 25, 26]
  lowC: [15, 14, 13, 10, 7, 4, 4, 6, 9, 11, 13, 14]
  rainDays: [12, 9, 9, 6, 2, 1, 0, 1, 3, 8, 12, 12]
closingDays: Dec 25 off
transport: { mode: taxi, kmh: 32, accessMinutes: 7, advice: "Wait indoors for your Uber and keep phones away from car windows. The Gautrain safely links the airport, Sandton and Rosebank.", links: [[Rosebank, Cradle of Humankind, taxi, 70], [Sandton, Cradle of Humankind, taxi, 70], [Braamfontein, Cradle of Humankind, taxi, 70], [Ormonde, Cradle of Humankind, taxi, 75], [Soweto, Cradle of Humankind, taxi, 65]] }
areas:
  - { name: Rosebank, at: [-26.1490, 28.0320], stay: true, about: "Hotels and galleries among garden suburbs." }
  - { name: Braamfontein, at: [-26.1920, 28.0370], about: "The student edge of the inner city." }
  - { name: Ormonde, at: [-26.2370, 28.0110], about: "Old mine land to the south." }
  - { name: Soweto, at: [-26.2420, 27.9130], about: "The township at the heart of the struggle." }
  - { name: Sandton, at: [-26.1075, 28.0550], stay: true, about: "The financial district." }
  - { name: Cradle of Humankind, at: [-25.9670, 27.6625], about: "Fossil country an hour north-west." }
hubs:
  - { name: O. R. Tambo Airport, is: airport, code: JNB, at: [-26.1330, 28.2310], by: train, minutes: 40, how: "Change at Sandton for Rosebank; trains stop by mid-evening." }
dishes:
  - { name: a kota, for: meal, about: "A quarter loaf stuffed with chips, sausage and pickle." }
  - { name: shisa nyama, for: meal, about: "Butcher's meat grilled on the spot, with pap and chakalaka." }
  - { name: biltong, for: snack, about: "Air-dried beef cured with coriander." }
sights:
  - { name: Apartheid Museum, is: museum, area: Ormonde, at: [-26.2378, 28.0090], fame: 5, minutes: 170, tags: [history], setting: indoor, price: 2, hours: "We-Su 09:00-17:00", kids: dull,
      why: "Your ticket assigns you a race", about: "The film footage is too strong for young children." }
  - { name: Mandela House, aka: [Vilakazi Street], is: museum, area: Soweto, at: [-26.2385, 27.9088], fame: 5, minutes: 50, tags: [history], setting: mixed, price: 1, hours: "09:00-16:45",
      why: "Four small rooms with scorch marks", about: "Desmond Tutu lived along the same street." }
  - { name: Constitution Hill, is: museum, area: Braamfontein, at: [-26.1895, 28.0425], fame: 5, minutes: 130, tags: [history, art], setting: mixed, price: 1, hours: "09:00-17:00",
      why: "A jail that became the highest court", about: "Both Gandhi and Mandela were held here." }
  - { name: Hector Pieterson Museum, is: museum, area: Soweto, at: [-26.2350, 27.9085], fame: 4, minutes: 70, tags: [history], setting: indoor, price: 1, hours: "Tu-Sa 10:00-17:00", kids: dull,
      why: "The schoolchildren's rising of 1976", about: "It stands near where police shot the twelve-year-old." }
  - { name: Orlando Towers, aka: [Soweto Towers], is: activity, area: Soweto, at: [-26.2535, 27.9272], fame: 3, minutes: 55, tags: [views, adventure], setting: outdoor, price: 1, hours: "Fr-Su 10:00-17:00",
      why: "Bungee between painted cooling towers", about: "You can also take the lift just for the view." }
  - { name: Gold Reef City, is: theme-park, area: Ormonde, at: [-26.2365, 28.0130], fame: 3, minutes: 240, tags: [adventure, history], setting: outdoor, price: 2, hours: "Th-Su 09:30-17:00", kids: great,
      why: "Roller coasters on an old gold mine", about: "One ride drops down the mouth of a shaft." }
  - { name: Maropeng, is: museum, area: Cradle of Humankind, at: [-25.9670, 27.6625], fame: 4, minutes: 130, tags: [science], setting: indoor, price: 1, hours: "Tu-Su 09:00-16:00", kids: great,
      why: "Our ancestors, inside a grass mound", about: "The caves nearby have yielded hundreds of hominin fossils." }
  - { name: Wits Origins Centre, is: museum, area: Braamfontein, at: [-26.1930, 28.0283], fame: 3, minutes: 75, tags: [art, science], setting: indoor, price: 1, hours: "Mo-Sa 09:00-16:00",
      why: "San rock art decoded", about: "Painted eland are linked to trance and rain-making." }
  - { name: Keyes Art Mile, aka: [Everard Read, Circa], is: gallery, area: Rosebank, at: [-26.1445, 28.0365], fame: 3, minutes: 60, tags: [art], setting: indoor, price: 0, hours: "Mo-Fr 09:00-17:00; Sa 09:00-13:00",
      why: "New South African art in a finned oval", about: "The older gallery opposite has a sculpture garden." }
  - { name: Rosebank Sunday Market, is: market, area: Rosebank, at: [-26.1462, 28.0412], fame: 3, minutes: 70, tags: [shopping, food], setting: mixed, price: 0, hours: "Su 09:00-16:00", best: morning,
      why: "Wirework and boerewors rolls", about: "It takes over a parking deck of the mall." }
  - { name: Johannesburg Botanical Garden, is: garden, area: Rosebank, at: [-26.1570, 28.0000], fame: 2, minutes: 65, tags: [nature], setting: outdoor, price: 0, hours: "08:00-17:00",
      why: "Rose terraces above Emmarentia Dam", about: "Go at weekends, when there is company." }
  - { name: Nelson Mandela Square, is: square, area: Sandton, at: [-26.1073, 28.0545], fame: 3, minutes: 40, tags: [shopping], setting: mixed, price: 0, hours: "09:00-22:00", best: evening,
      why: "A guarded piazza for an evening stroll", about: "His six-metre statue is caught mid-dance." }
eateries:
  - { name: Sakhumzi, area: Soweto, at: [-26.2390, 27.9097], cuisine: [south-african], price: 2, serves: [lunch], hours: "11:00-18:00",
      why: "A buffet of tripe, stew and dumplings" }
  - { name: Marble, area: Rosebank, at: [-26.1440, 28.0368], cuisine: [grill], price: 4, serves: [lunch, dinner], hours: "12:00-15:00,18:00-22:00", book: required,
      why: "Open-fire cooking above the treetops" }
  - { name: The Grillhouse, area: Rosebank, at: [-26.1438, 28.0430], cuisine: [steakhouse], price: 3, serves: [dinner], hours: "18:30-22:00",
      why: "Ribs and pinotage at The Firs" }
  - { name: Tashas Rosebank, area: Rosebank, at: [-26.1458, 28.0428], cuisine: [cafe], price: 2, serves: [breakfast, lunch], diets: [vegetarian], hours: "07:30-17:00",
      why: "Big salads near the Gautrain" }

import {expect, type Locator, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';

import type {QuestionType, Word} from '../../src/core/api';
import {traceLetter} from './handwriting';
import {speakText} from './microphone';

/** “Airport”, which is in none of the levels that the tests play. */
const UNRELATED_WORD = 'ເດີ່ນຍົນ';

/** An element that only one kind of step shows. */
const STEP_TEST_IDS = {
  listenPick: 'option',
  match: 'match-lao',
  memory: 'memory-card',
  repeat: 'talk-button',
  spell: 'letter-tile',
  handwrite: 'drawing-area',
};

async function moveMouseTo(locator: Locator) {
  const {x, y, width, height} = await locator.boundingBox();
  await locator.page().mouse.move(x + width / 2, y + height / 2, {steps: 6});
}

/** Plays a quiz as a learner who knows `words`: from what the screen shows and the audio that plays. */
export class QuizPage {
  readonly feedback: Locator;
  readonly result: Locator;

  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
    private readonly words: Word[],
  ) {
    this.feedback = page.getByTestId('feedback');
    this.result = page.getByTestId('quiz-result');
  }

  getButton(labelKey: string) {
    return this.page.getByRole('button', {name: this.t(labelKey), exact: true});
  }

  /** Passes any word introductions and returns the type of the question after them. */
  async waitForQuestion(): Promise<QuestionType> {
    const introductionButton = this.getButton('quiz.gotIt');
    await this.page.getByTestId('step-title').waitFor();
    while (await introductionButton.count()) {
      await introductionButton.click();
      await this.page.getByTestId('step-title').waitFor();
    }
    for (const [type, testId] of Object.entries(STEP_TEST_IDS)) {
      if (await this.page.getByTestId(testId).count()) {
        return type as QuestionType;
      }
    }
    throw new Error('the screen shows no known question type');
  }

  /** A memory board is always answered correctly. Returns whether the app accepted the answer. */
  async answerQuestion(isCorrect = true) {
    const answerByType = {
      listenPick: () => this.pickOption(isCorrect),
      match: () => this.matchPairs(isCorrect),
      memory: () => this.findPairs(),
      repeat: () => this.repeatPrompt(isCorrect),
      spell: () => this.spellWord(isCorrect),
      handwrite: () => this.writeLetter(isCorrect),
    };
    await answerByType[await this.waitForQuestion()]();
    await this.feedback.waitFor();
    return this.feedback.getByText(this.t('quiz.correct')).isVisible();
  }

  /** Answers the remaining questions, `wrongCount` of them wrongly. Returns their types. */
  async finishQuiz(wrongCount = 0) {
    const types: QuestionType[] = [];
    let remainingWrongCount = wrongCount;
    do {
      types.push(await this.waitForQuestion());
      if (!(await this.answerQuestion(remainingWrongCount <= 0))) {
        remainingWrongCount -= 1;
      }
      await this.continueQuiz();
    } while (!(await this.result.count()));
    return types;
  }

  async continueQuiz() {
    await this.getButton('quiz.continue').click();
    await this.feedback.waitFor({state: 'detached'});
    await this.result.or(this.page.getByTestId('step-title')).waitFor();
  }

  /** Drags a line from the Lao card at `index` to its meaning. */
  async dragPair(index: number) {
    const laoCard = this.page.getByTestId('match-lao').nth(index);
    const meaningCard = await this.findMeaningCard(laoCard);
    await laoCard.hover();
    await this.page.mouse.down();
    await moveMouseTo(meaningCard);
    await this.page.mouse.up();
    await expect(meaningCard).toBeDisabled();
  }

  /** Flips the memory card at `index` and returns its word. */
  async flipCard(index: number) {
    const card = this.page.getByTestId('memory-card').nth(index);
    await card.click();
    // On a slow machine a wrong pair is face down again before it is read.
    return this.readCard(
      card.getByRole('button', {includeHidden: true}).first(),
    );
  }

  private findWord(text: string) {
    return this.words.find(({lao, zh, en}) => [lao, zh, en].includes(text));
  }

  private async readCard(card: Locator) {
    return this.findWord(await card.getAttribute('aria-label'));
  }

  private async findMeaningCard(laoCard: Locator) {
    const cards = await this.page.getByTestId('match-meaning').all();
    const words = await Promise.all(cards.map(card => this.readCard(card)));
    return cards[words.indexOf(await this.readCard(laoCard))];
  }

  /** True when the audio element has played the word's clip, from the server or from its package. */
  private async hasPlayedWord({lao, audioUrl}: Word) {
    const {request} = this.page;
    const playedBytes = await this.page
      .locator('audio')
      .evaluate(async ({src, played}: HTMLAudioElement) =>
        played.length > 0
          ? [...new Uint8Array(await (await fetch(src)).arrayBuffer())]
          : [],
      );
    const responses = await Promise.all([
      request.post('/api/audio', {data: {language: 'lo', text: lao}}),
      ...(audioUrl ? [request.get(`/api${audioUrl}`)] : []),
    ]);
    const clips = await Promise.all(responses.map(response => response.body()));
    return clips.some(clip => clip.equals(Buffer.from(playedBytes)));
  }

  private async pickOption(isCorrect: boolean) {
    const options = await this.page.getByTestId('option').all();
    // While the prompt loads, the audio element still holds the previous clip.
    await expect(this.getButton('audio.play')).toHaveAttribute(
      'aria-busy',
      'false',
    );
    await options[0].hover();
    let playedOption: Locator;
    await expect(async () => {
      for (const option of options) {
        const [lao] = (await option.getAttribute('aria-label')).split(',');
        if (await this.hasPlayedWord(this.findWord(lao))) {
          playedOption = option;
          return;
        }
      }
      throw new Error('the audio is the clip of none of the options');
    }).toPass({timeout: 20_000});
    await options
      .find(option => (option === playedOption) === isCorrect)
      .click();
  }

  private async matchPairs(isCorrect: boolean) {
    const laoCards = await this.page.getByTestId('match-lao').all();
    const tapPair = async (laoCard: Locator, meaningOf = laoCard) => {
      await laoCard.click();
      await (await this.findMeaningCard(meaningOf)).click();
    };
    if (!isCorrect) {
      await tapPair(laoCards[0], laoCards[1]);
    }
    for (const laoCard of laoCards) {
      await tapPair(laoCard);
    }
  }

  /** Explores the board two cards at a time, then flips each pair that is still unmatched. */
  private async findPairs() {
    const cardCount = await this.page.getByTestId('memory-card').count();
    const words: Word[] = [];
    for (let index = 0; index < cardCount; index++) {
      words.push(await this.flipCard(index));
    }
    for (const word of new Set(words)) {
      const [firstIndex, lastIndex] = [
        words.indexOf(word),
        words.lastIndexOf(word),
      ];
      if (Math.floor(firstIndex / 2) !== Math.floor(lastIndex / 2)) {
        await this.flipCard(firstIndex);
        await this.flipCard(lastIndex);
      }
    }
  }

  private async repeatPrompt(isCorrect: boolean) {
    const prompt = await this.page.getByTestId('flashcard-lao').textContent();
    await speakText(
      this.page,
      this.page.getByTestId('talk-button'),
      'lo',
      isCorrect ? prompt : UNRELATED_WORD,
    );
  }

  /** A wrong spelling lacks the last letter. */
  private async spellWord(isCorrect: boolean) {
    const {lao} = this.findWord(
      await this.page.getByTestId('spell-prompt').textContent(),
    );
    const unusedTiles = this.page
      .getByTestId('letter-tile')
      .and(this.page.locator('[aria-selected=false]'));
    for (const letter of isCorrect ? lao : lao.slice(0, -1)) {
      await unusedTiles.filter({hasText: letter}).first().click();
    }
    await this.getButton('quiz.check').click();
  }

  private async writeLetter(isCorrect: boolean) {
    const letter = (await this.page.getByTestId('step-title').textContent()).at(
      -1,
    );
    const otherLetter = letter === 'ງ' ? 'ມ' : 'ງ';
    await traceLetter(this.page, isCorrect ? letter : otherLetter);
    await this.getButton('quiz.check').click();
  }
}
